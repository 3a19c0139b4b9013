import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { Sheet } from '@/components/layout/Sheet';
import { palette } from '@/constants/theme';

import type { DateTimePicker, DateTimePickerProps } from './dateTimePicker';
import { getPhoneLocale } from '../locale/phoneLocale';

/** Android's picker is a system dialog with its own buttons. */
function AndroidDialogPicker(props: DateTimePickerProps): ReactNode {
  const confirm = useEffectEvent(props.onConfirm);
  const cancel = useEffectEvent(props.onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: props.initialValue,
      maximumDate: props.maximumDate,
      is24Hour: getPhoneLocale().uses24HourClock,
      onValueChange: (_event, value) => confirm(value),
      onDismiss: () => cancel(),
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** The iOS picker is an inline view, so it needs a sheet and a confirm button. */
function IosSheetPicker(props: DateTimePickerProps): ReactNode {
  const [value, setValue] = useState(props.initialValue);
  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={<ActionButton label="Done" onPress={() => props.onConfirm(value)} />}
    >
      <SystemPicker
        testID="system-picker"
        mode={props.mode}
        display={props.mode === 'time' ? 'spinner' : 'inline'}
        value={value}
        maximumDate={props.maximumDate}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        themeVariant="dark"
        accentColor={palette.action}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidDialogPicker : IosSheetPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

import { useState, type CSSProperties, type ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Sheet } from '@/components/layout/Sheet';
import { palette, radius, space, textStyles } from '@/constants/theme';
import { toCalendarDate, toLocalInstant } from '@/domain/time/calendarDate';
import { getLocalClockTime } from '@/domain/time/clockTime';
import type { DateTimePickerProps } from '@/services/picker/dateTimePicker';

const INPUT_STYLE: CSSProperties = {
  colorScheme: 'dark',
  fontFamily: textStyles.heading.fontFamily,
  fontSize: textStyles.heading.fontSize,
  color: palette.text,
  background: palette.card,
  border: `1px solid ${palette.borderStrong}`,
  borderRadius: radius.md,
  padding: space.lg,
};

/** The native picker renders nothing in a browser, so the preview uses an HTML input. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, initialValue, maximumDate, onConfirm, onCancel } = props;
  const initialParts = {
    date: toCalendarDate(initialValue),
    time: getLocalClockTime(initialValue),
  };
  const [text, setText] = useState(initialParts[mode]);
  const { date, time } =
    mode === 'date' ? { ...initialParts, date: text } : { ...initialParts, time: text };
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <ActionButton
          label="Done"
          isDisabled={text === ''}
          onPress={() => onConfirm(toLocalInstant(date, time))}
        />
      }
    >
      <input
        aria-label="Picker value"
        type={mode}
        value={text}
        max={maximumDate && toCalendarDate(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}

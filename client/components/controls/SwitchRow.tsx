import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { palette } from '@/constants/theme';

import { ListRow, type ListRowProps } from '../layout/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'color' | 'title' | 'subtitle'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={palette.text}
          trackColor={{ false: palette.borderStrong, true: palette.success }}
          ios_backgroundColor={palette.borderStrong}
        />
      }
    />
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'icon' | 'accent' | 'title' | 'description'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          accessibilityLabel={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.track, true: colors.primary }}
          thumbColor={colors.onSolid}
          style={styles.switch}
        />
      }
    />
  );
}

// On iOS, Switch defaults to alignSelf: 'flex-start'.
const styles = StyleSheet.create({ switch: { alignSelf: 'center' } });

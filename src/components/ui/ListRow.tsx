import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export type ListRowProps = {
  icon: IconName;
  accent?: Accent;
  title: string;
  description?: string;
  /** The current value of the setting. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
};

export function ListRow({
  icon,
  accent,
  title,
  description,
  value,
  accessory,
  onPress,
}: ListRowProps): ReactNode {
  const { isNarrow } = useCompactLayout();
  const valueText = value !== undefined && (
    <AppText variant="caption" tone="secondary" style={!isNarrow && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      <IconTile icon={icon} accent={accent} size="small" />
      <View style={styles.text}>
        <AppText variant="row" tone={accent === 'red' ? 'red' : 'default'}>
          {title}
        </AppText>
        {isNarrow && valueText}
        {description !== undefined && (
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        )}
      </View>
      {!isNarrow && valueText}
      {accessory ?? (onPress && <Icon name="chevron-forward" size={18} tone="secondary" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 8 },
  text: { flex: 1 },
  value: { maxWidth: '46%', textAlign: 'right' },
});

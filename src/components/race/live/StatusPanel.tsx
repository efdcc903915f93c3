import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useTheme } from '../../../hooks/useTheme';
import type { Accent } from '../../../theme/colors';
import type { IconName } from '../../../theme/icons';
import { RADII } from '../../../theme/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/typography';
import { FittedNumber } from '../../live/FittedNumber';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';

type StatusPanelProps = {
  accent: Accent;
  icon?: IconName;
  title: string;
  value: string;
  caption: string;
};

/** The solid panel that is read at a glance. */
export function StatusPanel({ accent, icon, title, value, caption }: StatusPanelProps): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useCompactLayout();
  return (
    <Card
      accessible
      aria-label={`${title}: ${value}`}
      accessibilityHint={caption}
      style={[
        styles.panel,
        isShort && styles.shortPanel,
        { backgroundColor: colors.accents[accent].solid },
      ]}
    >
      <Row gap={6}>
        {icon && <Icon name={icon} size={22} tone="onSolid" />}
        <AppText
          variant={isShort ? 'toolbar' : 'heading'}
          tone="onSolid"
          maxFontSizeMultiplier={1}
          style={styles.title}
        >
          {title}
        </AppText>
      </Row>
      <FittedNumber text={value} tone="onSolid" reservedText="+00.0" />
      <AppText
        variant={isShort ? 'control' : 'row'}
        tone="onSolid"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isTabular
      >
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1.15, alignItems: 'center', gap: 0, borderWidth: 0, borderRadius: RADII.hero },
  shortPanel: { flex: 1.3, paddingVertical: 6 },
  title: { textTransform: 'uppercase', letterSpacing: 1.5 },
});

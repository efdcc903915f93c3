import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import type { Accent } from '../../theme/colors';
import type { IconName } from '../../theme/icons';
import { MIN_TARGET_SIZE, RADII } from '../../theme/layout';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

type BannerProps = {
  icon: IconName;
  message: string;
  accent?: Accent;
  action?: { label: string; onPress: () => void };
};

export function Banner({ icon, message, accent = 'amber', action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow, maxLineScale } = useCompactLayout();
  const hasIcon = !isNarrow || !action;
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: colors.accents[accent].solid }]}>
      {hasIcon && <Icon name={icon} tone="onSolid" />}
      <AppText
        role="alert"
        variant="bodyStrong"
        tone="onSolid"
        maxFontSizeMultiplier={action ? maxLineScale : MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, { borderColor: colors.onSolid }]}
        >
          <AppText variant="control" tone="onSolid" maxFontSizeMultiplier={maxLineScale}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.button, paddingHorizontal: 14, paddingVertical: 12 },
  message: { flex: 1 },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginVertical: -4,
    marginRight: -6,
    paddingHorizontal: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});

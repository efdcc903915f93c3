import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCompactLayout } from '../../hooks/useCompactLayout';
import type { IconName } from '../../theme/icons';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { LargeNumber } from '../ui/LargeNumber';

const TEXT_PROPS = {
  tone: 'onSolid',
  align: 'center',
  maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
} as const;

type LiveCardProps = ComponentProps<typeof HeroCard> & {
  icon?: IconName;
  title: string;
  message?: string;
  caption?: string;
};

/** Fills a live screen before a recording starts and after it ends. */
export function LiveCard({
  icon,
  title,
  message,
  caption,
  style,
  children,
  ...cardProps
}: LiveCardProps): ReactNode {
  const { isShort } = useCompactLayout();
  return (
    <HeroCard style={[styles.card, style]} {...cardProps}>
      {icon && <Icon name={icon} size={isShort ? 96 : 140} tone="onSolid" />}
      <AppText {...TEXT_PROPS} role="heading" variant="title" style={!isShort && styles.largeTitle}>
        {title}
      </AppText>
      {children}
      {message !== undefined && (
        <AppText {...TEXT_PROPS} style={styles.message}>
          {message}
        </AppText>
      )}
      <AppText {...TEXT_PROPS} variant="subheading">
        {caption}
      </AppText>
    </HeroCard>
  );
}

type CountdownCardProps = { seconds: number | null; caption?: string };

export function CountdownCard({ seconds, caption }: CountdownCardProps): ReactNode {
  const { isShort } = useCompactLayout();
  return (
    <LiveCard
      accessible
      role="timer"
      aria-label={`Starting in ${seconds}`}
      title="Get ready"
      caption={caption}
    >
      <LargeNumber size={isShort ? 190 : 260} tone="onSolid">
        {seconds}
      </LargeNumber>
    </LiveCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  largeTitle: { fontSize: 38, lineHeight: 46 },
  message: { maxWidth: 260, marginBottom: 12 },
});

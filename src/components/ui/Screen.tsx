import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/layout';

type ScreenProps = {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /**
   * `scroll` and `fixed` apply the gutter and the card gap. `list` applies neither, because its
   * child scrolls and uses `LIST_CONTENT_STYLE`.
   */
  layout?: 'scroll' | 'fixed' | 'list';
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** Applies to the header, the footer and `fixed` content. */
  gutter?: number;
  children: ReactNode;
};

export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.gutter,
  paddingBottom: SPACING.gutter,
};

/** Owns the safe-area insets, the keyboard avoidance and the scrolling of a screen. */
export function Screen({
  header,
  footer,
  layout = 'scroll',
  hasTabBar = false,
  gutter = SPACING.gutter,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sectionStyle = { paddingHorizontal: gutter, gap: SPACING.cardGap };
  const insetStyle = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  const dividerStyle = { borderTopWidth: 1, borderColor: colors.border };
  return (
    <View style={[styles.fill, insetStyle, { backgroundColor: colors.screen }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={[sectionStyle, styles.pinned]}>{header}</View>}
        {layout === 'scroll' ? (
          <ScrollContent>{children}</ScrollContent>
        ) : (
          <View style={[styles.fill, layout === 'fixed' && sectionStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[sectionStyle, styles.pinned, layout === 'scroll' && dividerStyle]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The content area of the `scroll` layout. A `list` screen uses it for anything but its list. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { paddingVertical: SPACING.cardGap },
  scrollContent: { ...LIST_CONTENT_STYLE, flexGrow: 1, gap: SPACING.cardGap },
});

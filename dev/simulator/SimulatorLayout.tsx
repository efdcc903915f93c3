import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/ui/AppText';
import { Icon } from '../../src/components/ui/Icon';
import { Touchable } from '../../src/components/ui/Touchable';
import { ThemeContext } from '../../src/context/ThemeContext';
import type { Simulator } from './createSimulator';
import { SimulatorPanel } from './SimulatorPanel';

const MIN_DESKTOP_WIDTH = 820;

/** Places the simulator above the app, or beside it on a desktop. It never covers the app. */
export function SimulatorLayout({
  simulator,
  children,
}: {
  simulator: Simulator;
  children: ReactNode;
}): ReactNode {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  const [isExpanded, setIsExpanded] = useState(isDesktop);
  const lastSpokenLine = useStore(simulator, (state) => state.spokenLines[0]);
  return (
    <View style={[styles.root, isDesktop && styles.desktopRoot]}>
      <ThemeContext value="dark">
        <View style={isDesktop ? styles.desktopSimulator : styles.phoneSimulator}>
          <Touchable
            aria-label="Simulator"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.bar}
          >
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
            <AppText variant="label">Simulator</AppText>
            <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.fill}>
              {lastSpokenLine && `“${lastSpokenLine}”`}
            </AppText>
          </Touchable>
          {isExpanded && <SimulatorPanel simulator={simulator} />}
        </View>
      </ThemeContext>
      <View style={isDesktop ? styles.desktopApp : styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: '#020617', paddingTop: initialWindowMetrics?.insets.top },
  desktopRoot: { flexDirection: 'row-reverse', justifyContent: 'center', paddingVertical: 12 },
  phoneSimulator: { maxHeight: '35%' },
  desktopSimulator: { flex: 1, maxWidth: 720 },
  desktopApp: { width: 390, maxHeight: 844, borderRadius: 24, overflow: 'hidden' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, height: 24, paddingHorizontal: 20 },
  fill: { flex: 1 },
});

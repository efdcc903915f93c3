import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessibilityLabel="Loading"
        size="large"
        color={colors.accents.blue.fill}
      />
      {message !== undefined && <AppText tone="secondary">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});

import type { ReactNode } from 'react';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

export function StartupErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="server-outline"
        accent="red"
        title="Couldn't open your data"
        message="Nothing has been deleted. Check that your phone has free space and that Splitwater is up to date, then try again."
        action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}

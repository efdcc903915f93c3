import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

/** Replaces the navigator after a render error. Recordings run outside React and continue. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="help-buoy-outline"
        accent="amber"
        title="This screen hit a problem"
        message="Your data is safe, and a race or workout in progress is still recording."
        action={{ label: 'Reload screen', icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

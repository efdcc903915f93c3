import { useState, type ReactNode } from 'react';

import { useStores } from '../../../hooks/useStores';
import { Dialog } from '../../ui/Dialog';

/** Mounted once per prolonged loss of GPS. Hidden while `isLocked`. */
export function AbortPrompt({ isLocked }: { isLocked: boolean }): ReactNode {
  const { race } = useStores();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed || isLocked) return null;
  return (
    <Dialog
      icon="warning-outline"
      accent="amber"
      title="Abort this race?"
      message="There has been no GPS for over a minute. The clock keeps running, and the distance picks up when the signal returns."
      action={{ label: 'Abort race', variant: 'destructive', onPress: race.stopRecording }}
      cancelLabel="Keep racing"
      onCancel={() => setIsDismissed(true)}
    />
  );
}

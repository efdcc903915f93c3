import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { Dialog } from '../../ui/Dialog';

/** Asks before any navigation removes the screen, including Android's back button. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function handleDiscard(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  return (
    <Dialog
      icon="alert-circle-outline"
      accent="amber"
      title="Discard your changes?"
      message="What you changed in this workout has not been saved."
      action={{
        label: 'Discard',
        variant: 'destructive',
        onPress: () => handleDiscard(blockedAction),
      }}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}

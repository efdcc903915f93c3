import { useState, type ReactNode } from 'react';

import type { Action } from '../hooks/useAction';
import { Button } from './ui/Button';
import { Dialog } from './ui/Dialog';

type DeleteButtonProps = {
  /** Completes "Delete …" and "Delete this …?". */
  noun: string;
  /** Explains what the deletion removes. */
  message: string;
  deletion: Action;
};

/** Runs `deletion` after a confirmation. */
export function DeleteButton({ noun, message, deletion }: DeleteButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    deletion.runAction();
  }

  return (
    <>
      <Button
        label={`Delete ${noun}`}
        icon="trash-outline"
        variant="destructive"
        size="small"
        isBusy={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="trash-outline"
          accent="red"
          title={`Delete this ${noun}?`}
          message={message}
          action={{ label: 'Delete', variant: 'destructive', onPress: handleConfirm }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

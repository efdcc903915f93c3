import { useState, type ReactNode } from 'react';

import { Button } from '../ui/Button';
import { RestoreSheet } from './RestoreSheet';

/** Calls `onRestored` when the sheet closes after a completed restore. */
export function RestoreButton({ onRestored }: { onRestored: () => void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(hasRestored: boolean): void {
    setIsOpen(false);
    if (hasRestored) onRestored();
  }

  return (
    <>
      <Button
        label="Restore a backup"
        variant="text"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RestoreSheet onClose={closeSheet} />}
    </>
  );
}

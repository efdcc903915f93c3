import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../../../hooks/useAction';
import { Button } from '../../ui/Button';
import { FieldMessage } from '../../ui/Field';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

type EditSheetProps = {
  title: string;
  isDirty: boolean;
  saveStatus: Pick<Action, 'isPending' | 'hasFailed'>;
  onSave: () => void;
  /** Shows a Clear button beside Save. */
  onClear?: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a Save button. While `isDirty`, closing it asks to save or discard instead. */
export function EditSheet({
  title,
  isDirty,
  saveStatus,
  onSave,
  onClear,
  onClose,
  children,
}: EditSheetProps): ReactNode {
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const isConfirming = isCloseRequested && isDirty;

  function getMessage(): string | undefined {
    if (saveStatus.hasFailed) return "Couldn't save. Your text is still here, so try again.";
    return isConfirming ? 'Save your changes before closing?' : undefined;
  }

  const footer = (
    <>
      <FieldMessage error={getMessage()} />
      <Row>
        {isConfirming && <Button label="Discard" variant="destructive" onPress={onClose} />}
        {!isConfirming && onClear && <Button label="Clear" variant="secondary" onPress={onClear} />}
        <Button label="Save" isBusy={saveStatus.isPending} onPress={onSave} style={styles.save} />
      </Row>
    </>
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      onClose={isDirty ? () => setIsCloseRequested(true) : onClose}
    >
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });

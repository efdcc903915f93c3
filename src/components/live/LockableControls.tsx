import type { ReactNode } from 'react';

import { LARGE_CONTROL_SIZE } from '../../theme/layout';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { UnlockSlider } from './UnlockSlider';

type LockableControlsProps = {
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
  children: ReactNode;
};

/** The control row of a live screen. The touch lock replaces it with the unlock slider. */
export function LockableControls({
  isLocked,
  onLockChange,
  children,
}: LockableControlsProps): ReactNode {
  if (isLocked) return <UnlockSlider onUnlock={() => onLockChange(false)} />;
  return (
    <Row gap={10}>
      <IconButton
        icon="lock-open-outline"
        accessibilityLabel="Lock screen"
        size={LARGE_CONTROL_SIZE}
        onPress={() => onLockChange(true)}
      />
      {children}
    </Row>
  );
}

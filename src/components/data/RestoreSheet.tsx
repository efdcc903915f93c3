import type { ReactNode } from 'react';

import { useRestoreFlow, type RestoreFlow } from '../../hooks/useRestoreFlow';
import { hasChanges } from '../../services/backup/restoreBackup';
import { Button, type ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { describeRejection } from './describeRejection';
import { ProgressPanel } from './ProgressPanel';
import { RecordCountList } from './RecordCountList';
import { RestorePreview } from './RestorePreview';

type RestoreSheetProps = { onClose: (hasRestored: boolean) => void };

export function RestoreSheet({ onClose }: RestoreSheetProps): ReactNode {
  const flow = useRestoreFlow();
  const closeSheet = (): void => onClose(flow.state.status === 'restored');
  return (
    <Sheet
      title="Restore a backup"
      onClose={closeSheet}
      footer={<Button {...getMainAction(flow, closeSheet)} />}
    >
      <RestoreContent state={flow.state} fraction={flow.fraction} />
    </Sheet>
  );
}

function getMainAction(
  { state, inspection, restoration }: RestoreFlow,
  closeSheet: () => void,
): ButtonProps {
  switch (state.status) {
    case 'idle':
    case 'rejected':
      return {
        label: state.status === 'idle' ? 'Choose file' : 'Choose another file',
        icon: 'folder-open-outline',
        isBusy: inspection.isPending,
        onPress: inspection.runAction,
      };
    case 'inspecting':
      return { label: 'Cancel', variant: 'secondary', onPress: closeSheet };
    case 'restoring':
      // A Cancel button here would receive the second tap of a double tap on Restore.
      return { label: 'Restoring', isBusy: true, onPress: closeSheet };
    case 'inspected':
    case 'failed':
      if (!hasChanges(state.backup.summary)) return { label: 'Done', onPress: closeSheet };
      return {
        label: state.status === 'failed' ? 'Retry' : 'Restore',
        icon: 'download-outline',
        onPress: () => restoration.runAction(state.backup),
      };
    case 'restored':
      return { label: 'Done', onPress: closeSheet };
  }
}

function RestoreContent({ state, fraction }: Pick<RestoreFlow, 'state' | 'fraction'>): ReactNode {
  switch (state.status) {
    case 'idle':
      return (
        <>
          <ListRow
            icon="archive-outline"
            title="Choose your backup file"
            description="You will see what it holds before anything is restored."
          />
          <ListRow
            icon="shield-checkmark-outline"
            accent="green"
            title="Nothing is lost"
            description="Races and workouts already on this phone stay as they are."
          />
        </>
      );
    case 'inspecting':
      return <ProgressPanel label="Checking the file" fraction={fraction} />;
    case 'rejected':
      return (
        <EmptyState icon="alert-circle-outline" accent="red" {...describeRejection(state.error)} />
      );
    case 'inspected':
    case 'failed':
      return <RestorePreview backup={state.backup} hasFailed={state.status === 'failed'} />;
    case 'restoring':
      return <ProgressPanel label="Restoring your data" fraction={fraction} />;
    case 'restored':
      return (
        <>
          <ListRow
            icon="checkmark-circle-outline"
            accent="green"
            title="Backup restored"
            description="These were added to this phone."
          />
          <RecordCountList counts={state.summary.newCounts} />
        </>
      );
  }
}

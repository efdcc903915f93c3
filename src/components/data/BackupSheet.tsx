import type { ReactNode } from 'react';

import { useBackupFlow } from '../../hooks/useBackupFlow';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ProgressPanel } from './ProgressPanel';
import { RecordCountList } from './RecordCountList';

/** The share sheet opens on a press, because iOS cannot present it while this sheet is opening. */
export function BackupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { backupFile, fraction, creation, sharing, discardBackup } = useBackupFlow(onClose);

  function renderSheet(action: ButtonProps, content: ReactNode): ReactNode {
    return (
      <Sheet title="Back up" onClose={discardBackup} footer={<Button {...action} />}>
        {content}
      </Sheet>
    );
  }

  if (creation.hasFailed) {
    return renderSheet(
      { label: 'Retry', icon: 'refresh', onPress: creation.runAction },
      <EmptyState
        icon="alert-circle-outline"
        accent="red"
        title="Couldn't make the backup"
        message="Your data is unchanged. Check your phone's free space and try again."
      />,
    );
  }
  if (!backupFile) {
    return renderSheet(
      { label: 'Cancel', variant: 'secondary', onPress: discardBackup },
      <ProgressPanel label="Making your backup" fraction={fraction} />,
    );
  }
  return renderSheet(
    {
      label: 'Save or send',
      icon: 'share-outline',
      isBusy: sharing.isPending,
      onPress: () => sharing.runAction(backupFile),
    },
    <>
      {sharing.hasFailed && (
        <Banner icon="alert-circle" accent="red" message="Couldn't share the backup. Try again." />
      )}
      <ListRow
        icon="checkmark-circle-outline"
        accent="green"
        title="Your backup is ready"
        description="Save it somewhere other than this phone."
      />
      <RecordCountList counts={backupFile.counts} />
      <AppText variant="caption" tone="secondary">
        It also holds your settings and GPS tracks, and anyone who has the file can read it.
      </AppText>
    </>,
  );
}

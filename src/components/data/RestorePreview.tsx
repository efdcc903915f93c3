import type { ReactNode } from 'react';

import type { InspectedBackup } from '../../hooks/useRestoreFlow';
import { hasChanges, type BackupSummary } from '../../services/backup/restoreBackup';
import { formatDateTime } from '../../utils/date';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { RecordCountList } from './RecordCountList';

function describeEffect(summary: BackupSummary): string {
  if (!hasChanges(summary)) return 'Everything in this backup is already on this phone.';
  return summary.isProfileApplied
    ? 'This phone has no races or workouts yet, so your name and settings are restored too.'
    : 'Only what is new is added. Your settings and everything already on this phone stay as they are.';
}

type RestorePreviewProps = { backup: InspectedBackup; hasFailed: boolean };

export function RestorePreview({ backup, hasFailed }: RestorePreviewProps): ReactNode {
  const { file, summary } = backup;
  return (
    <>
      {hasFailed && (
        <Banner
          icon="alert-circle"
          accent="red"
          message="Couldn't restore, so nothing was changed. Check your phone's free space."
        />
      )}
      <ListRow
        icon="archive-outline"
        title={formatDateTime(summary.createdAt)}
        description={file.name}
      />
      <RecordCountList counts={summary.totalCounts} newCounts={summary.newCounts} />
      <AppText variant="caption" tone="secondary">
        {describeEffect(summary)}
      </AppText>
    </>
  );
}

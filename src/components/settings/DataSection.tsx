import { useState, type ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useProfile';
import { useStores } from '../../hooks/useStores';
import { useTodayEpochMs } from '../../hooks/useTodayEpochMs';
import { exportCsv } from '../../stores/data/exportCsv';
import { checkSharingAvailable } from '../../stores/data/exportFile';
import { formatRelativeDate } from '../../utils/date';
import { BackupSheet } from '../data/BackupSheet';
import { RestoreSheet } from '../data/RestoreSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function DataSection(): ReactNode {
  const stores = useStores();
  const { lastBackupAt } = useProfile();
  const todayEpochMs = useTodayEpochMs();
  const [openSheet, setOpenSheet] = useState<'backup' | 'restore' | null>(null);
  const backupRequest = useAction(
    async () => {
      if (await checkSharingAvailable(stores.services.documents)) setOpenSheet('backup');
    },
    { errorMessage: "Couldn't start the backup. Try again." },
  );
  const csvExport = useAction(() => exportCsv(stores), {
    errorMessage: "Couldn't export your races. Check your phone's free space and try again.",
  });

  return (
    <>
      <SectionLabel>Your data</SectionLabel>
      <ListGroup>
        <ListRow
          icon="archive-outline"
          title="Back up"
          description={
            lastBackupAt === null
              ? 'No backup yet. Your data is only on this phone.'
              : `Last backup: ${formatRelativeDate(lastBackupAt, todayEpochMs)}`
          }
          onPress={backupRequest.runAction}
        />
        <ListRow
          icon="download-outline"
          accent="sky"
          title="Restore a backup"
          description="Adds what this phone is missing"
          onPress={() => setOpenSheet('restore')}
        />
        <ListRow
          icon="grid-outline"
          accent="green"
          title="Export CSV"
          description={csvExport.isPending ? 'Exporting…' : 'Races and splits for a spreadsheet'}
          onPress={csvExport.runAction}
        />
      </ListGroup>
      {openSheet === 'backup' && <BackupSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'restore' && <RestoreSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}

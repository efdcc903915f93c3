import {
  buildCsvFileName,
  buildCsvHeader,
  buildCsvRow,
  getDecimalSeparator,
} from '../../domain/export/csv';
import type { TextFileWriter } from '../../services/documents/Documents';
import { iterateRows } from '../../services/storage/iterateRows';
import type { RaceRepository } from '../../services/storage/Storage';
import type { AppStores } from '../appStores';
import { showErrorToast } from '../toasts';
import { shareExportFile } from './exportFile';
import { flushRecorderWrites } from './recorderWrites';

async function writeCsv(races: RaceRepository, writer: TextFileWriter): Promise<void> {
  const decimalSeparator = getDecimalSeparator();
  await writer.appendText(buildCsvHeader(decimalSeparator));
  for await (const race of iterateRows(races.listRaceRecords)) {
    await writer.appendText(buildCsvRow(race, decimalSeparator));
  }
}

export async function exportCsv(stores: AppStores): Promise<void> {
  const { storage, clock } = stores.services;
  await flushRecorderWrites(stores);
  if ((await storage.races.countRaces()) === 0) {
    showErrorToast('No races to export yet. Record a race first.');
    return;
  }
  await shareExportFile(stores.services, {
    fileName: buildCsvFileName(clock.getEpochMs()),
    mimeType: 'text/csv',
    writeContent: (writer) => writeCsv(storage.races, writer),
  });
}

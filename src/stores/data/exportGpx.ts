import { buildGpx, buildGpxFileName, type Recording } from '../../domain/export/gpx';
import type { AppStores } from '../appStores';
import { showErrorToast } from '../toasts';
import { shareExportFile } from './exportFile';
import { flushRecorderWrites } from './recorderWrites';

export async function exportGpx(stores: AppStores, recording: Recording): Promise<void> {
  const { services } = stores;
  await flushRecorderWrites(stores);
  const points = await services.storage.tracks.listPoints(recording.id);
  if (points.length === 0) {
    showErrorToast('No GPS track was recorded, so there is nothing to export.');
    return;
  }
  await shareExportFile(services, {
    fileName: buildGpxFileName(recording),
    mimeType: 'application/gpx+xml',
    writeContent: async (writer) => writer.appendText(buildGpx(recording, points)),
  });
}

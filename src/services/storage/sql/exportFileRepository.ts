import type { ExportFileRepository } from '../Storage';
import type { SqlConnection } from './SqlConnection';

export function createExportFileRepository({ runQuery }: SqlConnection): ExportFileRepository {
  return {
    getFilePath: (mimeType) =>
      runQuery(async (database) => {
        const [row] = await database.getAllAsync<{ filePath: string }>(
          'SELECT filePath FROM export_files WHERE mimeType = ?',
          [mimeType],
        );
        return row?.filePath ?? null;
      }),

    saveFilePath: (mimeType, filePath) =>
      runQuery(async (database) => {
        await database.runAsync('REPLACE INTO export_files (mimeType, filePath) VALUES (?, ?)', [
          mimeType,
          filePath,
        ]);
      }),
  };
}

import { readFile } from 'node:fs/promises';

import type { AppDriver } from './appFixture';

/** Presses the button that opens the share sheet, and returns the text of the shared file. */
export async function readSharedFile(app: AppDriver, buttonName: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

export async function chooseBackupFile(
  app: AppDriver,
  text: string,
  name = 'Splitwater-backup.jsonl',
) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(/^Choose (another )?file$/),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

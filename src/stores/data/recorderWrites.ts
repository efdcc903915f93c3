import type { AppStores } from '../appStores';

/** Stores the recordings that are still in memory, and rejects if that fails. */
export async function flushRecorderWrites({ race }: AppStores): Promise<void> {
  await race.writes.flushWrites();
}

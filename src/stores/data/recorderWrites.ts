import type { AppStores } from '../appStores';

/** Stores the recordings that are still in memory, and rejects if that fails. */
export async function flushRecorderWrites({ race, workout }: AppStores): Promise<void> {
  await race.writes.flushWrites();
  await workout.writes.flushWrites();
}

export function discardRecorderWrites({ race, workout }: AppStores): void {
  race.writes.discardWrites();
  workout.writes.discardWrites();
}

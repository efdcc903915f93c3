import type { RecordCounts } from '../../domain/backup/format';
import type { Repositories } from '../storage/Storage';

/** Counts the records that a backup would contain. */
export async function countRecords({
  races,
  sessions,
  workouts,
}: Repositories): Promise<RecordCounts> {
  return {
    race: await races.countRaces(),
    session: await sessions.countSessions(),
    workout: await workouts.countCustomWorkouts(),
  };
}

import type { ProfileRepository } from '../Storage';
import type { SqlConnection } from './SqlConnection';
import { upsertRow } from './statements';

export function createProfileRepository({ runQuery }: SqlConnection): ProfileRepository {
  return {
    getProfile: () =>
      runQuery(async (database) => {
        const [row] = await database.getAllAsync<{ settings: string }>(
          'SELECT settings FROM profile',
          [],
        );
        return row ? JSON.parse(row.settings) : null;
      }),

    saveProfile: (profile) =>
      runQuery((database) =>
        upsertRow(database, 'profile', ['id', 'settings'], {
          id: profile.id,
          settings: JSON.stringify(profile),
        }),
      ),
  };
}

import { range } from 'd3-array';

import { openNodeDatabase } from '../../../../dev/node/openNodeDatabase';
import { migrateDatabase, MIGRATIONS } from '../../../../src/services/storage/sql/migrations';
import type { SqlDatabase } from '../../../../src/services/storage/sql/SqlConnection';

const ADD_COLUMN = 'ALTER TABLE profile ADD COLUMN club TEXT;';
const NEXT_MIGRATIONS = [...MIGRATIONS, ADD_COLUMN];

async function openMigratedDatabase(migrations: readonly string[]) {
  const database = openNodeDatabase();
  await migrateDatabase(database, migrations);
  return database;
}

async function readSchema(database: SqlDatabase) {
  return {
    version: await database.getAllAsync('PRAGMA user_version', []),
    objects: await database.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name', []),
  };
}

it.each(range(1, NEXT_MIGRATIONS.length + 1))(
  'migrates version %i to the schema of a fresh database',
  async (version) => {
    const database = await openMigratedDatabase(NEXT_MIGRATIONS.slice(0, version));

    await migrateDatabase(database, NEXT_MIGRATIONS);

    const freshDatabase = await openMigratedDatabase(NEXT_MIGRATIONS);
    expect(await readSchema(database)).toEqual(await readSchema(freshDatabase));
  },
);

it('keeps existing rows', async () => {
  const database = await openMigratedDatabase(MIGRATIONS);
  await database.execAsync(`INSERT INTO profile VALUES ('local', '{}')`);

  await migrateDatabase(database, NEXT_MIGRATIONS);

  expect(await database.getAllAsync('SELECT * FROM profile', [])).toEqual([
    { id: 'local', settings: '{}', club: null },
  ]);
});

it('rolls back a migration that fails after its first statement', async () => {
  const database = await openMigratedDatabase(MIGRATIONS);
  const expectedSchema = await readSchema(database);

  const migration = migrateDatabase(database, [...MIGRATIONS, `${ADD_COLUMN} DROP TABLE missing;`]);

  await expect(migration).rejects.toThrow('no such table: missing');
  expect(await readSchema(database)).toEqual(expectedSchema);
});

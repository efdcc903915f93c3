import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlStorage } from './sql/createSqlStorage';
import type { Storage } from './Storage';

export function createExpoStorage(): Storage {
  return createSqlStorage(() => openDatabaseAsync('splitwater.db'));
}

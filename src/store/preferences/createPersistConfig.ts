import type { PersistConfig } from 'redux-persist';
import { deleteAppValue, readAppValue, writeAppValue } from '../../database/appValuesRepository';
import type { Database } from '../../database/Database';
import type { Preferences } from './slice';

export function createPersistConfig(
  database: Database,
  onWriteError: (error: Error) => void,
): PersistConfig<Preferences> {
  return {
    key: 'preferences',
    // The default timeout would replace the stored preferences with the initial ones after a slow read.
    timeout: 0,
    writeFailHandler: onWriteError,
    storage: {
      getItem: (key: string) => database.runTransaction(sql => readAppValue<string>(sql, key)),
      setItem: (key: string, value: string) => database.runTransaction(sql => writeAppValue(sql, key, value)),
      removeItem: (key: string) => database.runTransaction(sql => deleteAppValue(sql, key)),
    },
  };
}

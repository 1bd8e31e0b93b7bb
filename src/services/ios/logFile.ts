import { appendFile, CachesDirectoryPath, exists, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import type { LogFile } from '../shared/eventLog';

// Caches are left out of the phone's backups.
const LOG_PATH = `${CachesDirectoryPath}/events.log`;

export const logFile: LogFile = {
  read: async () => ((await exists(LOG_PATH)) ? readFile(LOG_PATH) : ''),
  append: text => appendFile(LOG_PATH, text),
  replace: text => writeFile(LOG_PATH, text),
};

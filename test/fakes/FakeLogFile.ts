import type { LogFile } from '../../src/services/shared/eventLog';
import type { FakeStorage } from './FakeStorage';

export function createFakeLogFile(storage: FakeStorage): LogFile {
  const getText = () => storage.getItem('eventLog') ?? '';
  return {
    read: async () => getText(),
    append: async text => storage.setItem('eventLog', getText() + text),
    replace: async text => storage.setItem('eventLog', text),
  };
}

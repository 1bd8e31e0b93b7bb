import type { NativeViews } from '../../src/services/NativeViews';
import type { Services } from '../../src/services/Services';
import { createFakePlatform, type FakePlatform } from './createFakePlatform';
import { createFakeClock } from './FakeClock';
import { createFakeFeedbackApi, type FakeFeedbackApi } from './FakeFeedbackApi';
import { createMemoryStorage } from './FakeStorage';
import { createNodeSqlFile, type NodeSqlFile } from './NodeSqlFile';

export type FakeServices = FakePlatform & Services & { feedbackApi: FakeFeedbackApi; sqlFile: NodeSqlFile };

export interface FakeServicesOptions {
  /** An ISO 8601 instant. The default is noon on Wednesday 20 January 2027. */
  startTime?: string;
  timeZone?: string;
  sqlFile?: NodeSqlFile;
}

/** Services for Node, without views, so that store tests and benchmarks need not load React Native. */
export function createFakeServices({
  startTime = '2027-01-20T12:00:00Z',
  timeZone = 'Europe/London',
  sqlFile = createNodeSqlFile(),
}: FakeServicesOptions = {}): FakeServices {
  const storage = createMemoryStorage();
  const platform = createFakePlatform(
    storage,
    createFakeClock(storage, { startTime: Date.parse(startTime), timeZone }),
  );
  let idCount = 0;

  return {
    ...platform,
    sqlFile,
    openSqlDriver: sqlFile.openDriver,
    generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    feedbackApi: createFakeFeedbackApi(platform.network),
    views: {} as NativeViews,
  };
}

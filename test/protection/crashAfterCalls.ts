import type { Services } from '../../src/services/Services';
import { flushTasks } from '../flushTasks';
import type { TestApp } from './TestApp';

/**
 * Restarts `app`, starts `action`, and kills the process after `callCount` calls to SQLite, Screen Time or
 * secure storage. Leaves the app closed, and resolves false when `action` needed no more calls than that.
 */
export async function crashAfterCalls(
  app: TestApp,
  callCount: number,
  action: () => unknown,
): Promise<boolean> {
  const { services } = app;
  let remainingCallCount = Infinity;

  function limitCalls<Service extends object>(service: Service): Service {
    const methods = Object.entries(service).map(([name, method]) => [
      name,
      name.startsWith('subscribe')
        ? method
        : (...args: unknown[]) => (--remainingCallCount < 0 ? new Promise(() => undefined) : method(...args)),
    ]);
    return Object.fromEntries(methods);
  }

  const limitedServices: Services = {
    ...services,
    openSqlDriver: async () => limitCalls(await services.openSqlDriver()),
    screenTime: limitCalls(services.screenTime),
    secureStorage: limitCalls(services.secureStorage),
  };
  await app.close();
  await app.open(limitedServices);

  remainingCallCount = callCount;
  action();
  await flushTasks();
  const hasCrashed = remainingCallCount < 0;

  remainingCallCount = -1;
  jest.clearAllTimers();
  app.dropProcess();
  if (services.sqlFile.connection.inTransaction) {
    services.sqlFile.connection.exec('ROLLBACK');
  }
  return hasCrashed;
}

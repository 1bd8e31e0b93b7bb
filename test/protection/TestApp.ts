import type { Scenario } from '../../dev/Scenario';
import { MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { listBorrowGrants } from '../../src/database/borrowGrantsRepository';
import { listBreaches } from '../../src/database/breachesRepository';
import { listFocusSessions } from '../../src/database/focusSessionsRepository';
import type { RootState } from '../../src/store/types';
import { createFakeServices, type FakeServicesOptions } from '../fakes/createFakeServices';
import { flushTasks } from '../flushTasks';
import { StoreDriver } from './StoreDriver';

/** `time` is `22:00` on the default start date, 20 January 2027, or `01-21 06:00`. London is on UTC then. */
export function parseTime(time: string): number {
  return Date.parse(`2027-${time.includes(' ') ? time.replace(' ', 'T') : `01-20T${time}`}Z`);
}

export class TestApp extends StoreDriver {
  select<Value, Arguments extends unknown[]>(
    selector: (state: RootState, now: number, timeZone: string, ...args: Arguments) => Value,
    ...args: Arguments
  ): Value {
    const { clock } = this.services;
    return selector(this.state, clock.now(), clock.getTimeZone(), ...args);
  }

  isShielded(appName: string): boolean {
    return this.services.screenTime.isShielded(`app:${appName}`);
  }

  /** iOS delivers its callbacks, but the app's timers do not run, as when it is suspended or closed. */
  advanceMinutes(minutes: number): void {
    this.services.clock.advance(minutes * MINUTE_MS);
  }

  advanceTo(time: string): void {
    this.services.clock.advance(parseTime(time) - this.services.clock.now());
  }

  /** Runs the app's timers for `seconds` without moving the clock. */
  async runTimers(seconds = 1): Promise<void> {
    jest.advanceTimersByTime(seconds * SECOND_MS);
    await flushTasks();
  }

  async readHistory() {
    const sql = await this.services.openSqlDriver();
    const range = [sql, '2000-01-01', '2100-01-01'] as const;
    return {
      sessions: await listFocusSessions(...range),
      grants: await listBorrowGrants(...range),
      breaches: await listBreaches(...range),
    };
  }
}

export async function startTestApp(
  scenarios: Scenario[] = [],
  options?: FakeServicesOptions,
): Promise<TestApp> {
  // Timers of an earlier test's app must not run.
  jest.clearAllTimers();
  const app = new TestApp(createFakeServices(options), flushTasks);
  await app.open();
  // redux-persist's first write must not meet a fault that the test injects later.
  await app.runTimers(0.1);
  for (const scenario of scenarios) {
    await scenario(app.store, app.services);
  }
  await flushTasks();
  return app;
}

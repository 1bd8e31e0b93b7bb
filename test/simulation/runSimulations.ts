import fc from 'fast-check';
import { MINUTES_PER_DAY } from '../../src/constants/time';
import { defineSequence, type Action } from './defineAction';
import * as device from './deviceActions';
import * as rules from './ruleActions';
import { createStatistics, Simulation, type Statistics } from './Simulation';
import * as timers from './timerActions';

export const DAYS_PER_RUN = 21;

const ACTION_WEIGHTS: [fc.Arbitrary<Action>, number][] = [
  [device.advanceTime, 70],
  [device.openApp, 8],
  [device.closeApp, 14],
  [device.reportUsage, 12],
  [device.subscribe, 6],
  [device.refund, 1],
  [device.setStoreFailing, 2],
  [device.approveAuth, 8],
  [device.revokeAuth, 1],
  [device.changeTimeZone, 2],
  [rules.editBlock, 12],
  [rules.editLimit, 6],
  [rules.editFocusApps, 3],
  [rules.editAlwaysAvailable, 2],
  [rules.toggleRule, 5],
  [rules.deleteBlock, 2],
  [rules.toggleMaster, 5],
  [rules.dismissTodaysBreach, 2],
  [timers.beginFocus, 8],
  [timers.toggleFocusPause, 8],
  [timers.stopFocus, 4],
  [timers.beginBorrow, 24],
  [timers.stopBorrow, 3],
  [timers.editBorrowSettings, 2],
  // Timers are short, so independent actions would rarely meet one.
  [defineSequence(timers.beginFocus, device.closeApp, timers.advancePastTimer), 6],
  [defineSequence(timers.beginBorrow, device.closeApp, timers.advancePastTimer), 6],
  [defineSequence(timers.beginBorrow, timers.advanceToCooldownEnd, timers.beginBorrow), 4],
  [defineSequence(timers.beginBorrow, timers.beginFocus, timers.toggleFocusPause), 4],
  [defineSequence(timers.beginBorrow, rules.toggleMaster, rules.toggleMaster), 2],
];

// Punctual, dropped, repeated, delayed, and early by less and by more than the tolerance.
const CALLBACK_OFFSETS = [[0], [], [0, 0], [0, 45_000], [5000], [1_200_000], [-900], [-60_000], [-90_000]];

// Each run of three weeks covers winter, or one daylight-saving change in London and one in New York.
const START_TIMES = ['2027-01-20T12:00Z', '2027-03-12T23:50Z', '2027-10-25T06:00Z'];

const runs = fc.record({
  startTime: fc.constantFrom(...START_TIMES),
  faults: fc.array(fc.constantFrom(...CALLBACK_OFFSETS), { minLength: 1, maxLength: 23 }),
  setup: fc.tuple(device.subscribe, device.approveAuth, rules.editLimit, rules.editFocusApps),
  initialBlocks: fc.array(rules.editBlock, { maxLength: 40, size: 'max' }),
  actions: fc.array(fc.oneof(...ACTION_WEIGHTS.map(([arbitrary, weight]) => ({ arbitrary, weight }))), {
    maxLength: 400,
    size: 'max',
  }),
});

interface SimulationOptions {
  seed: number;
  runCount: number;
  hasFaultyCallbacks: boolean;
  flushTasks(): Promise<void>;
}

/** Rejects with a shrunk counterexample. The app's own timers must be faked, so that they never fire. */
export async function runSimulations({
  seed,
  runCount,
  hasFaultyCallbacks,
  flushTasks,
}: SimulationOptions): Promise<Statistics> {
  const statistics = createStatistics();
  const property = fc.asyncProperty(runs, async ({ startTime, faults, setup, initialBlocks, actions }) => {
    const simulation = new Simulation(startTime, hasFaultyCallbacks ? faults : [], statistics, flushTasks);
    const endMinute = simulation.model.epochMinute + DAYS_PER_RUN * MINUTES_PER_DAY;
    try {
      for (const action of [...setup, ...initialBlocks, ...actions]) {
        await action.run(simulation);
      }
      await simulation.closeApp();
      await simulation.advanceMinutes(Math.max(0, endMinute - simulation.model.epochMinute));
    } finally {
      await simulation.closeApp();
      simulation.services.sqlFile.connection.close();
    }
  });
  await fc.assert(property, { seed, numRuns: runCount, unbiased: true });
  return statistics;
}

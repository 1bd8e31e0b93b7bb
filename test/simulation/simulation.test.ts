import { flushTasks } from '../flushTasks';
import { runSimulations } from './runSimulations';

test.each([
  ['punctual', false],
  ['dropped, repeated, delayed and early', true],
])('shields equal the model through weeks of use with %s callbacks', async (_name, hasFaultyCallbacks) => {
  const statistics = await runSimulations({ seed: 1, runCount: 6, hasFaultyCallbacks, flushTasks });

  // Runs in which nothing was shielded, borrowed or refused would pass without showing anything.
  const { shieldedCheckCount, grantCheckCount, refusalCount } = statistics;
  expect(Math.min(shieldedCheckCount, grantCheckCount, refusalCount)).toBeGreaterThan(10);
});

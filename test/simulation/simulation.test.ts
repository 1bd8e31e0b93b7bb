import { flushTasks } from '../flushTasks';
import { runSimulations } from './runSimulations';

test('shields equal the model through weeks of actions, restarts, plan changes and faulty callbacks', async () => {
  const statistics = await runSimulations({ seed: 1, runCount: 12, flushTasks });

  // A run in which nothing was shielded, borrowed, refused or early would pass without showing anything.
  expect(Object.entries(statistics).filter(([, count]) => count === 0)).toEqual([]);
});

import { onboarded } from '../../../dev/scenarios/launcher';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { flushTasks } from '../../../test/flushTasks';
import { appForegrounded } from '../app/slice';
import { startApp } from '../startApp';
import { renameEntry } from './entryCommands';
import { selectEntries } from './selectors';

async function renameWithFailingWrite() {
  const services = createFakeServices();
  const { store } = await startApp(services, () => undefined);
  await onboarded(store, services);
  await flushTasks();
  services.launcher.rejectNextCall('saveLauncherFile');
  await store.dispatch(renameEntry(selectEntries(store.getState())[0]!.id, 'Calls'));
  await flushTasks();
  return { store, getFirstLabel: () => services.launcher.getLauncherFile()?.entries[0]?.label };
}

test('tells the user when launcher.json cannot be written, and keeps the previous file', async () => {
  const { store, getFirstLabel } = await renameWithFailingWrite();

  expect(store.getState().app.toastMessage).toMatch(/widget couldn’t be updated/);
  expect(getFirstLabel()).toBe('Phone');
});

test('retries a failed write after a delay', async () => {
  const { getFirstLabel } = await renameWithFailingWrite();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(getFirstLabel()).toBe('Calls');
});

test('retries a failed write at the next foreground', async () => {
  const { store, getFirstLabel } = await renameWithFailingWrite();

  store.dispatch(appForegrounded());
  await flushTasks();

  expect(getFirstLabel()).toBe('Calls');
});

import { runScenarios } from '../../../dev/Scenario';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createDefaultSettings } from '../../domain/social/socialSettings';
import { requestDataReset } from '../reset/requestDataReset';
import { startApp } from '../startApp';
import { setFilter, setOpenMode, setPlatformLaunchDelay } from './commands';
import { selectPlatformSettings } from './selectors';

async function loadSettingsAfter(change) {
  const services = createFakeServices();
  await runScenarios(services, [change]);
  const app = await startApp(services, () => undefined);
  await app.stop();
  return selectPlatformSettings(app.store.getState(), 'x');
}

function changeEverySetting({ dispatch }) {
  return Promise.all([
    dispatch(setFilter('x', 'feed', false)),
    dispatch(setFilter('x', 'comments', true)),
    dispatch(setOpenMode('x', 'native')),
    dispatch(setPlatformLaunchDelay('x', 30)),
  ]);
}

test('concurrent changes to one platform are all stored', async () => {
  expect(await loadSettingsAfter(changeEverySetting)).toEqual({
    platform: 'x',
    filters: { feed: false, comments: true },
    openMode: 'native',
    launchDelaySeconds: 30,
  });
});

test.each([2, 31])('a launchDelaySeconds of %i is not stored', async delaySeconds => {
  const settings = await loadSettingsAfter(({ dispatch }) =>
    dispatch(setPlatformLaunchDelay('x', delaySeconds)),
  );

  expect(settings.launchDelaySeconds).toBe(0);
});

test('data reset restores the defaults', async () => {
  const settings = await loadSettingsAfter(async store => {
    await changeEverySetting(store);
    await store.dispatch(requestDataReset());
  });

  expect(settings).toEqual(createDefaultSettings('x'));
});

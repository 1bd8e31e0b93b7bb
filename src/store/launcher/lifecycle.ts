import { SECOND_MS } from '../../constants/time';
import { listDesigns } from '../../database/designsRepository';
import { listEntries } from '../../database/launcherEntriesRepository';
import { appForegrounded, toastRequested } from '../app/slice';
import { defineCommand, DONE } from '../defineCommand';
import type { FeatureLifecycle } from '../types';
import { importLaunchResult } from './importLaunchResult';
import { selectLauncherFile } from './selectors';
import { launcherLoaded } from './slice';

const RETRY_DELAY_MS = 15 * SECOND_MS;
const WRITE_ERROR_MESSAGE =
  'Your launcher is saved, but the widget couldn’t be updated. Quietline will try again.';

const writeLauncherFile = defineCommand(
  'writeLauncherFile',
  async ({ getState, services }) => {
    await services.launcher.saveLauncherFile(selectLauncherFile(getState()));
    return DONE;
  },
  { errorMessage: null },
);

export const launcherLifecycle: FeatureLifecycle = {
  async load({ database, dispatch }) {
    const data = await database.runTransaction(async sql => ({
      entries: await listEntries(sql),
      designs: await listDesigns(sql),
    }));
    dispatch(launcherLoaded(data));
  },

  start({ dispatch, services, startListening, onStop }) {
    startListening({
      predicate: (action, state, previousState) =>
        appForegrounded.match(action) || selectLauncherFile(state) !== selectLauncherFile(previousState),
      async effect(_action, { cancelActiveListeners, delay }) {
        cancelActiveListeners();
        let result = await dispatch(writeLauncherFile());
        if (result.status === 'failed') {
          dispatch(toastRequested(WRITE_ERROR_MESSAGE));
        }
        while (result.status === 'failed') {
          await delay(RETRY_DELAY_MS);
          result = await dispatch(writeLauncherFile());
        }
      },
    });
    startListening({ actionCreator: appForegrounded, effect: () => dispatch(importLaunchResult()) });
    onStop(services.launcher.subscribeToLaunchResults(() => dispatch(importLaunchResult())));
  },
};

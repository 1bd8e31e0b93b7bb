import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../types/subscription';
import { createSerialQueue } from '../utils/createSerialQueue';
import { getErrorCode } from '../utils/getErrorCode';
import { appLifecycle } from './app/lifecycle';
import { appForegrounded, restartRequested, toastRequested } from './app/slice';
import { createRootReducer } from './createRootReducer';
import { SAVE_ERROR_MESSAGE } from './defineCommand';
import { feedbackLifecycle } from './feedback/lifecycle';
import { insightsLifecycle } from './insights/lifecycle';
import { launcherLifecycle } from './launcher/lifecycle';
import { planLifecycle } from './plan/lifecycle';
import { createPersistConfig } from './preferences/createPersistConfig';
import { finishPendingReset } from './reset/finishPendingReset';
import { rulesLifecycle } from './rules/lifecycle';
import { socialLifecycle } from './social/lifecycle';
import type { AppDispatch, FeatureLifecycle, RootState, StoreDependencies } from './types';

const LIFECYCLES: FeatureLifecycle[] = [
  appLifecycle,
  planLifecycle,
  rulesLifecycle,
  socialLifecycle,
  launcherLifecycle,
  insightsLifecycle,
  feedbackLifecycle,
];

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface RunningApp {
  store: AppStore;
  /** Lets queued commands finish, then releases the listeners, the subscriptions and the database. */
  stop(): Promise<void>;
}

function rehydratePreferences(store: Store): Promise<Persistor> {
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

async function startStore(
  services: Services,
  database: Database,
  onRestart: () => void,
): Promise<RunningApp> {
  const dependencies: StoreDependencies = { services, database, enqueueCommand: createSerialQueue() };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
    onError: error => services.eventLog.write('listenerFailed', getErrorCode(error)),
  });
  const persistConfig = createPersistConfig(database, error => {
    services.eventLog.write('savePreferencesFailed', getErrorCode(error));
    store.dispatch(toastRequested(SAVE_ERROR_MESSAGE));
  });
  const store: AppStore = configureStore({
    reducer: createRootReducer(persistConfig),
    middleware: getDefaultMiddleware =>
      // redux-persist's actions carry functions, and Immer already freezes the state.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(listeners.middleware),
  });

  const context = { dispatch: store.dispatch, getState: store.getState, services, database };
  const persistor = await rehydratePreferences(store);
  await Promise.all(LIFECYCLES.map(lifecycle => lifecycle.load?.(context)));

  const cleanUps: Unsubscribe[] = [];
  const { startListening } = listeners;
  LIFECYCLES.forEach(lifecycle =>
    lifecycle.start?.({ ...context, startListening, onStop: cleanUp => cleanUps.push(cleanUp) }),
  );
  startListening({ actionCreator: restartRequested, effect: onRestart });
  store.dispatch(appForegrounded());

  return {
    store,
    async stop() {
      await dependencies.enqueueCommand(persistor.flush);
      cleanUps.forEach(cleanUp => cleanUp());
      listeners.clearListeners();
      await dependencies.enqueueCommand(database.close);
    },
  };
}

/** Opens the database and loads the store. `onRestart` is called when a thunk asks for a fresh start. */
export async function startApp(services: Services, onRestart: () => void): Promise<RunningApp> {
  const database = await openDatabase(await services.openSqlDriver());
  try {
    await finishPendingReset(services, database);
    return await startStore(services, database, onRestart);
  } catch (error) {
    await database.close();
    throw error;
  }
}

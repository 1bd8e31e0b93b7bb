import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Database } from '../database/Database';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../types/subscription';
import type { SerialQueue } from '../utils/createSerialQueue';
import type { RootState } from './createRootReducer';

export type { RootState };

export interface StoreDependencies {
  services: Services;
  database: Database;
  enqueueCommand: SerialQueue;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;

export interface StoreContext {
  dispatch: AppDispatch;
  getState(): RootState;
  services: Services;
  database: Database;
}

export interface LifecycleContext extends StoreContext {
  /** These listeners are removed when the app stops. */
  startListening: TypedStartListening<RootState, AppDispatch, StoreDependencies>;
  /** Registers the cleanup of a service subscription or a timer. */
  onStop(cleanUp: Unsubscribe): void;
}

export interface FeatureLifecycle {
  /** Reads what Home shows from the device. The first frame waits for it, so it never uses the network. */
  load?(context: StoreContext): Promise<void>;
  /** Runs after every feature has loaded, and before the first `appForegrounded`. */
  start?(context: LifecycleContext): void;
}

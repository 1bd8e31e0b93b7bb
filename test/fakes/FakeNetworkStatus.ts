import type { NetworkStatus } from '../../src/services/NetworkStatus';
import { createEmitter } from './createEmitter';
import { createStoredState, type FakeStorage } from './FakeStorage';

export interface FakeNetworkStatus extends NetworkStatus {
  isConnected(): boolean;
  setIsConnected(isConnected: boolean): void;
}

export function createFakeNetworkStatus(storage: FakeStorage): FakeNetworkStatus {
  const state = createStoredState(storage, 'network', { isConnected: true });
  const changes = createEmitter<boolean>();
  return {
    subscribe(listener) {
      listener(state.get().isConnected);
      return changes.subscribe(listener);
    },
    isConnected: () => state.get().isConnected,
    setIsConnected(isConnected) {
      state.update({ isConnected });
      changes.emit(isConnected);
    },
  };
}

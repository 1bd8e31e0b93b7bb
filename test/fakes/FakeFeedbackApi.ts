import type { FeedbackApi } from '../../src/services/FeedbackApi';
import type { FakeNetworkStatus } from './FakeNetworkStatus';

export type FakeFeedbackApi = FeedbackApi;

export function createFakeFeedbackApi(network: FakeNetworkStatus): FakeFeedbackApi {
  return { send: async () => (network.isConnected() ? 202 : Promise.reject(new Error('offline'))) };
}

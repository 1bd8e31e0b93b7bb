import type { FeedbackApi, FeedbackRequest } from '../../src/services/FeedbackApi';
import type { FakeNetworkStatus } from './FakeNetworkStatus';

/** `slow` never responds, so the request ends only when its signal aborts. */
type FakeResponse = 'ok' | 'slow' | 400 | 500;

export interface FakeFeedbackApi extends FeedbackApi {
  /** Applies to all later requests. The default is `ok`. */
  setResponse(response: FakeResponse): void;
  /** Every request that reached the server, repeats included. */
  requests: FeedbackRequest[];
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () =>
      reject(Object.assign(new Error('Aborted'), { name: 'AbortError' })),
    ),
  );
}

export function createFakeFeedbackApi(network: FakeNetworkStatus): FakeFeedbackApi {
  const requests: FeedbackRequest[] = [];
  let response: FakeResponse = 'ok';
  return {
    requests,
    setResponse(newResponse) {
      response = newResponse;
    },
    async send(request, signal) {
      if (!network.isConnected()) {
        throw new TypeError('Network request failed');
      }
      requests.push(request);
      if (response === 'slow') {
        return rejectOnAbort(signal);
      }
      return response === 'ok' ? 202 : response;
    },
  };
}

import createClient from 'openapi-fetch';
import type { paths } from '../../types/feedbackApi.generated';
import type { DeviceInfo } from '../DeviceInfo';
import type { FeedbackApi } from '../FeedbackApi';

interface FeedbackApiOptions {
  serverUrl: string;
  deviceInfo: DeviceInfo;
  /** For a development server. A release build leaves it off. */
  allowsHttp?: boolean;
}

class InsecureServerUrlError extends Error {
  name = 'InsecureServerUrlError';
}

function formatUserAgent({ appVersion, buildNumber, deviceModel, systemVersion }: DeviceInfo): string {
  const userAgent = `Quietline/${appVersion} (${deviceModel}; iOS ${systemVersion}; build ${buildNumber})`;
  // A header value outside printable ASCII would make every request fail.
  return userAgent.replace(/[^ -~]/g, '?');
}

export function createFeedbackApi({ serverUrl, deviceInfo, allowsHttp }: FeedbackApiOptions): FeedbackApi {
  const client = createClient<paths>({
    baseUrl: serverUrl,
    headers: { 'User-Agent': formatUserAgent(deviceInfo) },
  });

  return {
    async send(request, signal) {
      // Checked here rather than at startup, so that the app runs and its feedback waits for a corrected build.
      if (!allowsHttp && !/^https:\/\//i.test(serverUrl)) {
        throw new InsecureServerUrlError(`serverUrl must start with https://, received "${serverUrl}"`);
      }
      const { response } = await client.POST('/feedback', { body: request, signal, parseAs: 'text' });
      return response.status;
    },
  };
}

import { MINUTE_MS, SECOND_MS } from '../../constants/time';
import type { FeedbackStatus } from '../../types/feedback';

export const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

export function getStatusForResponse(httpStatus: number): FeedbackStatus {
  if (httpStatus >= 200 && httpStatus < 300) {
    return 'sent';
  }
  return httpStatus >= 400 && httpStatus < 500 ? 'failed' : 'queued';
}

/** `retryIndex` is 0 for the first retry. */
export function getRetryDelayMs(retryIndex: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
}

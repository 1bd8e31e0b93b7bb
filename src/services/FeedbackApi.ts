import type { components } from '../types/feedbackApi.generated';

export type FeedbackRequest = components['schemas']['FeedbackRequest'];

export interface FeedbackApi {
  /** Resolves with the HTTP status code. Rejects on a network error or when `signal` aborts. */
  send(request: FeedbackRequest, signal: AbortSignal): Promise<number>;
}

export interface FeedbackRequest {
  id: string;
  message: string;
  includeLogs: boolean;
  logs?: string;
}

export interface FeedbackApi {
  /** Resolves with the HTTP status code. Rejects on a network error or when `signal` aborts. */
  send(request: FeedbackRequest, signal: AbortSignal): Promise<number>;
}

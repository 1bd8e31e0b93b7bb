export interface ReviewPrompt {
  requestReview(): Promise<void>;
}

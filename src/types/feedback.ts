export type FeedbackStatus = 'queued' | 'sent' | 'failed';

/** Attached logs stay in the database until they are sent, and are not part of this record. */
export interface Feedback {
  id: string;
  message: string;
  includeLogs: boolean;
  status: FeedbackStatus;
  createdAt: number;
  sentAt: number | null;
}

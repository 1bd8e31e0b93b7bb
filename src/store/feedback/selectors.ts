import type { Feedback, FeedbackStatus } from '../../types/feedback';
import type { RootState } from '../types';

export function selectFeedbackById(state: RootState, id: string): Feedback | undefined {
  return state.feedback.items.find(item => item.id === id);
}

export function selectFeedbackCount(state: RootState, status: FeedbackStatus): number {
  return state.feedback.items.filter(item => item.status === status).length;
}

export function selectUnsentFeedback(state: RootState): Feedback[] {
  return state.feedback.items.filter(item => item.status !== 'sent');
}

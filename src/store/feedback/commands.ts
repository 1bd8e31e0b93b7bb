import { createAction } from '@reduxjs/toolkit';
import Joi from 'joi';
import { insertFeedback, updateFeedbackStatus } from '../../database/feedbackRepository';
import { feedbackSchema } from '../../domain/feedback/feedbackSchema';
import type { Feedback, FeedbackStatus } from '../../types/feedback';
import { defineCommand, DONE } from '../defineCommand';
import type { StoreContext } from '../types';
import { selectFeedbackById } from './selectors';
import { feedbackAdded, feedbackStatusChanged } from './slice';

interface FeedbackDraft {
  /** Chosen when the form opens, so that submitting it twice stores it once. */
  id: string;
  message: string;
  /** The text that the form showed, or null to attach nothing. */
  logs: string | null;
}

export const feedbackRetryRequested = createAction('feedback/retryRequested');

async function saveStatus(context: StoreContext, id: string, status: FeedbackStatus): Promise<typeof DONE> {
  const change = { id, status, sentAt: status === 'sent' ? context.services.clock.now() : null };
  await context.database.runTransaction(sql => updateFeedbackStatus(sql, change));
  context.dispatch(feedbackStatusChanged(change));
  return DONE;
}

export const queueFeedback = defineCommand(
  'queueFeedback',
  async ({ database, dispatch, getState, services }, { id, message, logs }: FeedbackDraft) => {
    if (selectFeedbackById(getState(), id)) {
      return DONE;
    }
    const feedback: Feedback = {
      id,
      message: Joi.attempt({ message }, feedbackSchema).message,
      includeLogs: Boolean(logs),
      status: 'queued',
      createdAt: services.clock.now(),
      sentAt: null,
    };
    await database.runTransaction(sql => insertFeedback(sql, feedback, logs || null));
    dispatch(feedbackAdded(feedback));
    return DONE;
  },
);

export const retryFeedback = defineCommand('retryFeedback', async (context, id: string) => {
  if (selectFeedbackById(context.getState(), id)?.status === 'failed') {
    await saveStatus(context, id, 'queued');
  }
  context.dispatch(feedbackRetryRequested());
  return DONE;
});

/** A failure needs no toast: the item stays queued, and the server ignores the repeated id. */
export const recordFeedbackStatus = defineCommand('recordFeedbackStatus', saveStatus, { errorMessage: null });

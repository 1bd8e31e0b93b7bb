import { isAnyOf } from '@reduxjs/toolkit';
import { listFeedback } from '../../database/feedbackRepository';
import { getRetryDelayMs } from '../../domain/feedback/retryPolicy';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { appForegrounded } from '../app/slice';
import type { FeatureLifecycle } from '../types';
import { feedbackRetryRequested } from './commands';
import { selectFeedbackCount } from './selectors';
import { sendQueuedFeedback } from './sendQueuedFeedback';
import { feedbackAdded, feedbackLoaded } from './slice';

const isSendTrigger = isAnyOf(appForegrounded, feedbackAdded, feedbackRetryRequested);

export const feedbackLifecycle: FeatureLifecycle = {
  async load({ database, dispatch }) {
    dispatch(feedbackLoaded(await database.runTransaction(listFeedback)));
  },
  start(context) {
    const stopController = new AbortController();
    const enqueueAttempt = createSerialQueue();
    context.onStop(() => stopController.abort());

    context.startListening({
      predicate: (action, state, previousState) =>
        isSendTrigger(action) || (state.app.isConnected && !previousState.app.isConnected),
      async effect(_action, { cancelActiveListeners, delay, getState, signal }) {
        // A new trigger restarts the backoff. It waits for a request in progress instead of aborting it.
        cancelActiveListeners();
        const canSend = () =>
          !signal.aborted && getState().app.isConnected && selectFeedbackCount(getState(), 'queued') > 0;
        for (let retryIndex = 0; canSend(); retryIndex += 1) {
          await enqueueAttempt(async () => {
            if (canSend()) {
              await sendQueuedFeedback(context, stopController.signal);
            }
          });
          if (canSend()) {
            await delay(getRetryDelayMs(retryIndex));
          }
        }
      },
    });
  },
};

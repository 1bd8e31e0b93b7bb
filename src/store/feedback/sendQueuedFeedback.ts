import { readFeedbackLogs } from '../../database/feedbackRepository';
import { getStatusForResponse, REQUEST_TIMEOUT_MS } from '../../domain/feedback/retryPolicy';
import type { Feedback, FeedbackStatus } from '../../types/feedback';
import { getErrorCode } from '../../utils/getErrorCode';
import type { StoreContext } from '../types';
import { recordFeedbackStatus } from './commands';
import { sendingEnded, sendingStarted } from './slice';

async function sendFeedback(
  { database, services }: StoreContext,
  { id, message, includeLogs }: Feedback,
  stopSignal: AbortSignal,
): Promise<FeedbackStatus> {
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  const timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  stopSignal.addEventListener('abort', abortRequest);
  try {
    const logs = (await database.runTransaction(sql => readFeedbackLogs(sql, id))) ?? undefined;
    const httpStatus = await services.feedbackApi.send(
      { id, message, includeLogs, logs },
      abortController.signal,
    );
    const status = getStatusForResponse(httpStatus);
    if (status !== 'sent') {
      services.eventLog.write('sendFeedbackFailed', `HTTP_${httpStatus}`);
    }
    return status;
  } catch (error) {
    if (!stopSignal.aborted) {
      services.eventLog.write('sendFeedbackFailed', getErrorCode(error));
    }
    return 'queued';
  } finally {
    clearTimeout(timeout);
    stopSignal.removeEventListener('abort', abortRequest);
  }
}

/** Attempts every queued item once, oldest first, until the connection is lost or `stopSignal` aborts. */
export async function sendQueuedFeedback(context: StoreContext, stopSignal: AbortSignal): Promise<void> {
  const { dispatch, getState } = context;
  const queuedItems = getState().feedback.items.filter(item => item.status === 'queued');
  dispatch(sendingStarted());
  for (const feedback of queuedItems.reverse()) {
    if (stopSignal.aborted || !getState().app.isConnected) {
      break;
    }
    const status = await sendFeedback(context, feedback, stopSignal);
    if (status !== 'queued') {
      await dispatch(recordFeedbackStatus(feedback.id, status));
    }
  }
  dispatch(sendingEnded());
}

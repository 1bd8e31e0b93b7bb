import { queueFeedback, recordFeedbackStatus } from '../../src/store/feedback/commands';
import type { Scenario } from '../Scenario';

const SAMPLE_MESSAGES = [
  { status: 'sent', message: 'The serif font on a black wallpaper is lovely. Thank you.' },
  { status: 'failed', message: 'Could a time block start at a different hour at weekends?' },
  { status: 'queued', message: 'Shorts came back on YouTube’s search page this morning.' },
] as const;

/** One message in each status. It leaves the phone offline, so that the queued one stays queued. */
export const feedbackInEveryStatus: Scenario = async (store, { network, generateId }) => {
  network.setIsConnected(false);
  for (const { status, message } of SAMPLE_MESSAGES) {
    const id = generateId();
    await store.dispatch(queueFeedback({ id, message, logs: null }));
    await store.dispatch(recordFeedbackStatus(id, status));
  }
};

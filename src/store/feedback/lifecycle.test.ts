import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { flushTasks } from '../../../test/flushTasks';
import { startApp } from '../startApp';
import { queueFeedback } from './commands';

async function startQueue(services = createFakeServices()) {
  const app = await startApp(services, () => undefined);
  await flushTasks();
  return {
    ...services,
    services,
    stop: app.stop,
    getStatuses: () => app.store.getState().feedback.items.map(item => item.status),
    async addMessage(message: string, logs: string | null = null) {
      await app.store.dispatch(queueFeedback({ id: services.generateId(), message, logs }));
      await flushTasks();
    },
  };
}

afterEach(() => jest.clearAllTimers());

test('retries a 500 after 5, 10 and 20 seconds', async () => {
  const { feedbackApi, addMessage } = await startQueue();
  feedbackApi.setResponse(500);
  await addMessage('Hello');
  const requestCounts = [];

  for (const elapsedMs of [4999, 1, 9999, 1, 19_999, 1]) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    requestCounts.push(feedbackApi.requests.length);
  }

  expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

test('a return to the foreground retries without waiting for the backoff', async () => {
  const { feedbackApi, addMessage, appActivity, getStatuses } = await startQueue();
  feedbackApi.setResponse(500);
  await addMessage('Hello');

  feedbackApi.setResponse('ok');
  appActivity.setIsActive(true);
  await flushTasks();

  expect(getStatuses()).toEqual(['sent']);
});

test('triggers during a request neither repeat it nor multiply the retries', async () => {
  const { feedbackApi, addMessage, appActivity } = await startQueue();
  feedbackApi.setResponse('slow');
  await addMessage('Hello');

  [1, 2, 3].forEach(() => appActivity.setIsActive(true));
  await flushTasks();
  expect(feedbackApi.requests).toHaveLength(1);

  feedbackApi.setResponse(500);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(feedbackApi.requests).toHaveLength(2);
});

test('sends oldest first, and a message that keeps failing holds up no other', async () => {
  const { feedbackApi, addMessage, network, getStatuses } = await startQueue();
  network.setIsConnected(false);
  await addMessage('Older');
  await addMessage('Newer');
  jest.spyOn(feedbackApi, 'send').mockResolvedValueOnce(500);

  network.setIsConnected(true);
  await flushTasks();

  expect(getStatuses()).toEqual(['sent', 'queued']);
});

test('does not retry a failed message by itself, even at launch', async () => {
  const { services, feedbackApi, addMessage, stop } = await startQueue();
  feedbackApi.setResponse(400);
  await addMessage('Hello');
  await stop();

  const { getStatuses } = await startQueue(services);

  expect(getStatuses()).toEqual(['failed']);
  expect(feedbackApi.requests).toHaveLength(1);
});

test('a network error leaves the message queued and logs no text', async () => {
  const { feedbackApi, addMessage, eventLog, getStatuses } = await startQueue();
  jest.spyOn(feedbackApi, 'send').mockRejectedValue(new TypeError('private'));

  await addMessage('private');

  expect(getStatuses()).toEqual(['queued']);
  expect(await eventLog.read()).toContain('sendFeedbackFailed TypeError');
  expect(await eventLog.read()).not.toContain('private');
});

test('repeats a message with the same id when its status could not be saved', async () => {
  const { feedbackApi, addMessage, sqlFile, getStatuses } = await startQueue();
  sqlFile.failStatements(/UPDATE feedback/);
  await addMessage('Hello');

  sqlFile.failStatements(null);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getStatuses()).toEqual(['sent']);
  expect(feedbackApi.requests).toEqual([feedbackApi.requests[0], feedbackApi.requests[0]]);
});

test('drops the stored logs once they are sent', async () => {
  const { addMessage, sqlFile, clock } = await startQueue();

  await addMessage('Hello', 'someEvent\n');

  expect(sqlFile.connection.all('SELECT include_logs, logs, sent_at FROM feedback')).toEqual([
    { include_logs: 1, logs: null, sent_at: clock.now() },
  ]);
});

test('stopping the app ends the request in progress and the retries', async () => {
  const { feedbackApi, addMessage, stop, eventLog } = await startQueue();
  feedbackApi.setResponse('slow');
  await addMessage('Hello');

  await stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(feedbackApi.requests).toHaveLength(1);
  expect(await eventLog.read()).not.toContain('sendFeedbackFailed');
});

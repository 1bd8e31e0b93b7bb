import { fireEvent, screen } from '@testing-library/react-native';
import { openFeedbackForm, sendFeedback } from '../../../test/feedbackActions';
import { applyChange, enterText, press, renderApp } from '../../../test/renderApp';

test('sends the trimmed message without logs by default, and lists it', async () => {
  const { feedbackApi, eventLog } = await renderApp();
  eventLog.write('saveDesignFailed', 'SQLITE_FULL');

  await sendFeedback('  Add a lock screen widget \n');

  expect(feedbackApi.requests).toEqual([
    { id: expect.any(String), message: 'Add a lock screen widget', includeLogs: false },
  ]);
  expect(screen.getByText('Add a lock screen widget')).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('opens with one tap from Home', async () => {
  await renderApp();

  await press('Send feedback');

  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
});

test('refuses a blank message', async () => {
  const { feedbackApi } = await renderApp();

  await sendFeedback(' \n ');

  expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
  expect(feedbackApi.requests).toEqual([]);
});

test('keeps a message over the limit, with the count and the reason', async () => {
  const { feedbackApi } = await renderApp();

  await sendFeedback('👨‍👩‍👧'.repeat(2001));

  expect(screen.getByText('2001 / 2000')).toBeOnTheScreen();
  expect(screen.getByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
  expect(feedbackApi.requests).toEqual([]);
});

test('attaches exactly the logs that it showed, even when sent later', async () => {
  const { feedbackApi, eventLog, network } = await renderApp();
  await applyChange(() => network.setIsConnected(false));
  eventLog.write('saveDesignFailed', 'SQLITE_FULL');
  await openFeedbackForm();
  await press('Attach logs', 'switch');
  const shownLogs = screen.getByLabelText('Attached logs').props.value;

  eventLog.write('laterEvent');
  await enterText('Your message', 'Saving fails');
  await press('Send');
  await applyChange(() => network.setIsConnected(true));

  expect(shownLogs).toContain('saveDesignFailed SQLITE_FULL');
  expect(feedbackApi.requests).toMatchObject([{ includeLogs: true, logs: shownLogs }]);
});

test('leaves logs off when they cannot be read', async () => {
  const { eventLog } = await renderApp();
  jest.spyOn(eventLog, 'read').mockRejectedValue(new Error('unreadable'));
  await openFeedbackForm();

  await press('Attach logs', 'switch');

  expect(screen.getByRole('switch', { name: 'Attach logs', checked: false })).toBeOnTheScreen();
  expect(screen.getByText(/The log couldn’t be read/)).toBeOnTheScreen();
});

test('a double tap on Send stores one message', async () => {
  const { sqlFile } = await renderApp();
  await openFeedbackForm();
  await enterText('Your message', 'Once');
  const sendButton = screen.getByRole('button', { name: 'Send' });

  await applyChange(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  expect(sqlFile.connection.all('SELECT message FROM feedback')).toEqual([{ message: 'Once' }]);
  expect(screen.queryByText(/couldn’t be saved/)).toBeNull();
});

test('a failed save keeps the draft, sends nothing and can be repeated', async () => {
  const { sqlFile, feedbackApi } = await renderApp();
  sqlFile.failStatements(/INSERT INTO feedback/);

  await sendFeedback('Keep this');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(feedbackApi.requests).toEqual([]);

  sqlFile.failStatements(null);
  await press('Send');

  expect(feedbackApi.requests).toMatchObject([{ message: 'Keep this' }]);
});

test('asks before discarding a draft', async () => {
  await renderApp();
  await openFeedbackForm();
  await enterText('Your message', 'Half a thought');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('opened about a filter, it starts with the website and the filter', async () => {
  const { notifications } = await renderApp();
  const route = { name: 'Feedback', params: { platform: 'youtube', filterKey: 'comments' } } as const;

  await applyChange(() => notifications.press({ id: 'test', title: '', body: '', deliverAt: 0, route }));

  expect(screen.getByDisplayValue(/Comments.* filter on YouTube/)).toBeOnTheScreen();
});

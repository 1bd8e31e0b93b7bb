import { screen } from '@testing-library/react-native';
import { sendFeedback } from '../../../test/feedbackActions';
import { applyChange, enterText, press, renderApp, restartApp } from '../../../test/renderApp';
import { REQUEST_TIMEOUT_MS } from '../../domain/feedback/retryPolicy';

async function openFeedbackList() {
  await press('Settings', 'tab');
  await press('Your feedback');
}

test('Acceptance check 12: feedback sent in airplane mode is queued, then sent once online', async () => {
  const { network, feedbackApi } = await renderApp();
  await applyChange(() => network.setIsConnected(false));

  await sendFeedback('Written on a plane');
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  await applyChange(() => network.setIsConnected(true));
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(feedbackApi.requests).toMatchObject([{ message: 'Written on a plane' }]);
});

test('a 400 marks the message failed, and Retry sends it with the same id', async () => {
  const { feedbackApi } = await renderApp();
  feedbackApi.setResponse(400);
  await sendFeedback('Refused at first');
  expect(screen.getByText('Failed')).toBeOnTheScreen();

  feedbackApi.setResponse('ok');
  await press('Retry');

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(feedbackApi.requests).toEqual([feedbackApi.requests[0], feedbackApi.requests[0]]);
});

test('a slow server shows Sending, then leaves the message queued', async () => {
  const { feedbackApi } = await renderApp();
  feedbackApi.setResponse('slow');
  await sendFeedback('Slow');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  await applyChange(() => jest.advanceTimersByTime(REQUEST_TIMEOUT_MS));

  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(screen.getByText(/Quietline keeps trying/)).toBeOnTheScreen();
});

test('a message queued by a 500 is sent at the next launch', async () => {
  const services = await renderApp();
  services.feedbackApi.setResponse(500);
  await sendFeedback('Survives a restart');
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  services.feedbackApi.setResponse('ok');
  await restartApp(services);
  await openFeedbackList();

  expect(screen.getByText('Survives a restart')).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('the empty list leads to the form, and Back from the list then returns to Settings', async () => {
  await renderApp();
  await openFeedbackList();
  expect(screen.getByText('No messages yet')).toBeOnTheScreen();

  await press('Write a message');
  await enterText('Your message', 'First');
  await press('Send');
  await press('Back');

  expect(screen.getByText('1 sent')).toBeOnTheScreen();
});

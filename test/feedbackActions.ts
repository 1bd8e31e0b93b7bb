import { enterText, press } from './renderApp';

export async function openFeedbackForm(): Promise<void> {
  await press('Settings', 'tab');
  await press('Send feedback');
}

/** Starts on a tab, and ends on the feedback list if the form accepts `message`. */
export async function sendFeedback(message: string): Promise<void> {
  await openFeedbackForm();
  await enterText('Your message', message);
  await press('Send');
}

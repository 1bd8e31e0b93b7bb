import { fireEvent, screen } from '@testing-library/react-native';
import { onboarded } from '../../../dev/scenarios/launcher';
import { activeProtection, focusApps, runningFocus } from '../../../dev/scenarios/protection';
import { listRenderedText } from '../../../test/listRenderedText';
import {
  advanceClock,
  applyChange,
  closeApp,
  enterText,
  openApp,
  press,
  renderApp,
  restartApp,
  setSlider,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../constants/time';

const BLOCKING_SCENARIOS = [activeProtection, focusApps, runningFocus];

async function openFocus(scenarios = []) {
  const services = await renderApp({ scenarios: [onboarded, ...scenarios] });
  await press('Focus');
  return services;
}

function readSessions(services) {
  return services.sqlFile.connection.all('SELECT state, blocking FROM focus_sessions');
}

test('Acceptance check 7: without the plan, Focus is a timer and logs a session that did not block', async () => {
  const services = await openFocus();
  await setSlider('Length', 5);
  await press('Start Focus');
  expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  expect(screen.getByText('Timer only')).toBeOnTheScreen();

  await advanceClock(services, 5);

  expect(screen.getByText('Focus complete')).toBeOnTheScreen();
  expect(readSessions(services)).toEqual([{ state: 'completed', blocking: 0 }]);
});

test('shows the label and the end time', async () => {
  await openFocus();
  await enterText('What’s it for?', ' Read ');

  await press('Start Focus');

  expect(screen.getByRole('heading', { name: 'Read' })).toBeOnTheScreen();
  expect(screen.getByText('Ends at 12:25')).toBeOnTheScreen();
});

test('refuses a label that is too long', async () => {
  const services = await openFocus();
  await enterText('What’s it for?', 'a'.repeat(41));

  await press('Start Focus');

  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(readSessions(services)).toEqual([]);
});

test('a double tap starts one session', async () => {
  const services = await openFocus();
  const startButton = screen.getByRole('button', { name: 'Start Focus' });

  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await applyChange();

  expect(readSessions(services)).toHaveLength(1);
});

test('the second tap of a double tap does not pause the new session', async () => {
  const services = await openFocus();

  await press('Start Focus');
  await press('Pause');

  expect(readSessions(services)).toEqual([{ state: 'running', blocking: 0 }]);
});

test('the second tap of a double tap does not offer to end the new session', async () => {
  await openFocus();

  await press('Start Focus');
  await press('End');

  expect(screen.queryByText('End Focus early?')).not.toBeOnTheScreen();
});

test('a running session keeps counting while the app is closed', async () => {
  const services = await openFocus([runningFocus]);
  await closeApp(services);
  services.clock.advance(10 * MINUTE_MS);

  await openApp(services);
  await press('Focus');

  expect(screen.getByRole('timer')).toHaveTextContent('15:00');
});

test('a paused session keeps its remaining time across a restart', async () => {
  const services = await openFocus([runningFocus]);
  await advanceClock(services, 5);
  await press('Pause');
  await advanceClock(services, 60);

  await restartApp(services);
  await press('Focus');

  expect(screen.getByRole('timer')).toHaveTextContent('20:00');
});

test('asks for apps at the first blocking session, and then blocks them', async () => {
  const services = await openFocus([activeProtection]);
  await press('Start Focus');
  await press('Choose apps');
  await press('Choose apps');
  await press('Save');

  await press('Start Focus');

  expect(screen.getByText('Blocking 3 apps')).toBeOnTheScreen();
  expect(services.screenTime.isShielded('app:Instagram')).toBe(true);
});

test('pausing lifts the shields', async () => {
  const services = await openFocus(BLOCKING_SCENARIOS);
  await advanceClock(services, 1);

  await press('Pause');

  expect(services.screenTime.isShielded('app:Instagram')).toBe(false);
});

test('ending asks first, then cancels the session', async () => {
  const services = await openFocus(BLOCKING_SCENARIOS);
  await advanceClock(services, 1);

  await press('End');
  await press('End Focus');

  expect(readSessions(services)).toEqual([{ state: 'cancelled', blocking: 1 }]);
});

test('runs when notifications are declined', async () => {
  const services = await openFocus();
  services.notifications.setIsAllowed(false);

  await press('Start Focus');

  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
});

test('the notification at the end opens the completion state', async () => {
  const services = await renderApp({ scenarios: [onboarded] });
  await press('Focus');
  await press('Start Focus');
  await press('Close');
  const [notification] = services.notifications.getScheduled();
  await advanceClock(services, 25);

  await applyChange(() => services.notifications.press(notification));

  expect(screen.getByText('Focus complete')).toBeOnTheScreen();
});

test('a tick renders only the timer', async () => {
  const services = await openFocus(BLOCKING_SCENARIOS);

  const renderedText = await listRenderedText(() => advanceClock(services, 1 / 60));

  expect(renderedText).toEqual(['24:59']);
});

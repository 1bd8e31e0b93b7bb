import { screen } from '@testing-library/react-native';
import {
  activeProtection,
  changeDelay,
  reachedVideoLimit,
  requestedUnlock,
  revokedPermission,
  workBlock,
} from '../../../../dev/scenarios/protection';
import { addRule, renderRules } from '../../../../test/protection/rulesSteps';
import { advanceClock, applyChange, enterText, press, restartApp } from '../../../../test/renderApp';
import { HOUR_MS } from '../../../constants/time';

const LOCKED_HEADING = 'This change has to wait';

const GUARDED_ACTIONS: [string, [name: string, role?: string][]][] = [
  ['the master switch', [['All rules', 'switch']]],
  ['turning a rule off', [['Deep work', 'switch']]],
  ['editing a time block', [['Deep work'], ['Wednesday', 'checkbox'], ['Save time block']]],
  ['editing a daily limit', [['Video'], ['2 h', 'radio'], ['Save daily limit']]],
  ['deleting a rule', [['Deep work'], ['Delete time block'], ['Delete']]],
  ['lifting a reached limit', [['Video'], ['iOS counted wrongly?'], ['Lift for today']]],
  ['changing the always-available apps', [['Always available'], ['Choose apps']]],
  ['shortening the delay', [['Change delay'], ['5 minutes', 'radio']]],
];

test.each(GUARDED_ACTIONS)('%s leads to the unlock request and changes nothing', async (_action, presses) => {
  const { screenTime } = await renderRules(activeProtection, workBlock, reachedVideoLimit, changeDelay);
  const previousPolicy = screenTime.getPolicy();

  for (const [name, role] of presses) {
    await press(name, role);
  }

  expect(screen.getByText(LOCKED_HEADING)).toBeOnTheScreen();
  expect(screen.getByText(/a delay of 1 hour/)).toBeOnTheScreen();
  expect(screenTime.getPolicy()).toEqual(previousPolicy);
});

test('without the plan no delay can be chosen', async () => {
  await renderRules();

  await press('Change delay');

  expect(screen.getByRole('radio', { name: '1 hour' })).toBeDisabled();
  expect(screen.getByText('The delay comes with the plan')).toBeOnTheScreen();
});

test('a delay and its unlock request survive a restart', async () => {
  const services = await renderRules(activeProtection, workBlock);
  await press('Change delay');
  await press('1 hour', 'radio');
  await press('Set the delay');
  await press('Changes are locked');
  await press('Request an unlock');

  await restartApp(services);
  await press('Rules', 'tab');
  await press('Deep work', 'switch');
  expect(screen.getByText('Unlocks at 13:00')).toBeOnTheScreen();

  await advanceClock(services, 60);
  await press('Continue');
  await press('Deep work', 'switch');
  expect(services.screenTime.isShielded('app:Reddit')).toBe(false);
});

test('a refused draft is kept and saves after the wait', async () => {
  const services = await renderRules(activeProtection, workBlock, changeDelay);
  await press('Deep work');
  await enterText('Name', 'Mornings');
  await press('Save time block');

  await press('Request an unlock');
  await advanceClock(services, 60);
  await press('Continue');
  await press('Save time block');

  expect(screen.getByRole('switch', { name: 'Mornings' })).toBeOnTheScreen();
});

test('an unlock ends 15 minutes after it becomes available', async () => {
  const services = await renderRules(activeProtection, changeDelay, requestedUnlock);

  await advanceClock(services, 74);
  expect(screen.getByText('Changes are unlocked')).toBeOnTheScreen();

  await advanceClock(services, 1);
  expect(screen.getByText('Changes are locked')).toBeOnTheScreen();
});

test('a request can be cancelled', async () => {
  const services = await renderRules(activeProtection, changeDelay, requestedUnlock);
  await press('Unlock requested');

  await press('Cancel request');
  await advanceClock(services, 60);

  expect(screen.getByText(LOCKED_HEADING)).toBeOnTheScreen();
});

test('moving the clock forward leaves the countdown where it was', async () => {
  const services = await renderRules(activeProtection, changeDelay, requestedUnlock);
  await press('Unlock requested');

  services.clock.setTime(services.clock.now() + 2 * HOUR_MS);
  await advanceClock(services, 1);

  expect(screen.getByRole('timer')).toHaveTextContent('59:00');
});

test('adding a rule is immediate', async () => {
  await renderRules(activeProtection, changeDelay);

  await addRule('Daily limit');
  await press('Save daily limit');

  expect(screen.getByRole('switch', { name: 'Daily limit' })).toBeChecked();
});

test('choosing voided apps again is immediate', async () => {
  const { screenTime } = await renderRules(activeProtection, workBlock, changeDelay, revokedPermission);
  await press('Allow Screen Time');
  await press('Allow again');

  await press('Choose for Deep work');

  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('the delay ends with the plan', async () => {
  const { plan } = await renderRules(activeProtection, workBlock, changeDelay);

  await applyChange(() => plan.refund());
  await press('Deep work', 'switch');

  expect(screen.getByRole('switch', { name: 'Deep work' })).not.toBeChecked();
});

test('an open unlock request says so when the delay ends', async () => {
  const { plan } = await renderRules(activeProtection, changeDelay, requestedUnlock);
  await press('Unlock requested');

  await applyChange(() => plan.refund());

  expect(screen.getByText('Nothing is locked')).toBeOnTheScreen();
});

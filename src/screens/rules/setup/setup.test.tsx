import { screen } from '@testing-library/react-native';
import {
  activePlan,
  activeProtection,
  deniedPermission,
  eveningBlock,
  focusApps,
  lateEvening,
  revokedPermission,
  videoLimit,
} from '../../../../dev/scenarios/protection';
import { alwaysAvailableApps, rulesWithoutApps } from '../../../../dev/scenarios/rules';
import { createSelection } from '../../../../test/protection/drafts';
import { addRule, pressTwice, renderRules } from '../../../../test/protection/rulesSteps';
import { enterText, press, restartApp } from '../../../../test/renderApp';

test('the path from free to paying ends with blocking on', async () => {
  const { screenTime } = await renderRules(lateEvening);
  await addRule('Time block');
  await enterText('Name', 'Evening');
  await press('Save time block');

  await press('See the plan');
  await press('Subscribe for $19.99 a year');
  await press('Continue');
  await press('Choose for Evening');
  await press('Continue');
  expect(screen.getByText('Blocking is on')).toBeOnTheScreen();

  await press('Done');
  expect(screen.getByText('Blocking until 06:00')).toBeOnTheScreen();
  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('a purchase with the master switch off offers to turn it on', async () => {
  const { screenTime } = await renderRules(eveningBlock, lateEvening);
  await press('All rules', 'switch');
  await press('See the plan');
  await press(/^Subscribe for/);
  await press('Continue');

  await press('Turn on all rules');

  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('"Everything else" saved before permission asks about always-available apps after it', async () => {
  await renderRules(activePlan);
  await addRule('Time block');
  await enterText('Name', 'Evening');
  await press('Everything else', 'switch');
  await press('Save time block');

  await press('Allow Screen Time');
  await press('Continue');

  expect(screen.getByText('Keep Quietline and Shortcuts available?')).toBeOnTheScreen();
});

test('denied permission shows the steps in Settings and can be tried again', async () => {
  const { screenTime } = await renderRules(activePlan, deniedPermission);
  await press('Allow Screen Time');
  expect(screen.getByText('Open Settings, then Screen Time.')).toBeOnTheScreen();

  screenTime.setAuthResponse('approved');
  await press('Try again');

  expect(screen.getByText('Ready to block')).toBeOnTheScreen();
});

test('a failed permission request says what to check', async () => {
  const { screenTime } = await renderRules(activePlan);
  await press('Allow Screen Time');

  screenTime.rejectNextCall('requestAuth');
  await press('Continue');

  expect(screen.getByText(/^iOS couldn’t ask just now/)).toBeOnTheScreen();
});

test('after revoked permission one flow asks again for every selection', async () => {
  const { screenTime } = await renderRules(
    ...[activeProtection, eveningBlock, videoLimit, focusApps, alwaysAvailableApps],
    ...[lateEvening, revokedPermission],
  );
  expect(screen.getAllByText('Inactive')).toHaveLength(2);
  await press('Allow Screen Time');
  await press('Allow again');
  expect(screen.getByText('Choose your apps again')).toBeOnTheScreen();

  screenTime.setNextPickerResult(createSelection('app:Maps'));
  for (const name of ['Always available', 'Evening', 'Video', 'Focus']) {
    await press(`Choose for ${name}`);
  }

  expect(screen.getByText('4 of 4 chosen')).toBeOnTheScreen();
  expect(screenTime.isShielded('app:Instagram')).toBe(true);
  expect(screenTime.getPolicy()?.alwaysAvailableTokens).toEqual(['app:Maps']);
});

test('after a restore to a new phone the rules ask for permission and their apps', async () => {
  const services = await renderRules(activeProtection, eveningBlock, lateEvening);
  services.screenTime.restoreToNewPhone();
  await restartApp(services);
  await press('Rules', 'tab');
  expect(screen.getByText('Set up blocking on this iPhone')).toBeOnTheScreen();

  await press('Allow Screen Time');
  await press('Continue');
  await press('Choose for Evening');

  expect(services.screenTime.isShielded('app:Instagram')).toBe(true);
});

test('a category chosen in the flow is saved only after the question about always-available apps', async () => {
  const { screenTime } = await renderRules(activeProtection, rulesWithoutApps, lateEvening);
  await press('Choose apps');

  screenTime.setNextPickerResult({ applicationTokens: [], categoryTokens: ['category:Games'] });
  await press('Choose for Evening');
  expect(screenTime.isShielded('app:Chess')).toBe(false);

  await press('Not now');
  expect(screenTime.isShielded('app:Chess')).toBe(true);
});

test('a double tap presents one picker', async () => {
  const { screenTime } = await renderRules(activeProtection, rulesWithoutApps);
  const pickSelection = jest.spyOn(screenTime, 'pickSelection');
  await press('Choose apps');

  await pressTwice('Choose for Evening');

  expect(pickSelection).toHaveBeenCalledTimes(1);
});

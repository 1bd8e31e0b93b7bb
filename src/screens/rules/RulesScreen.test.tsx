import { screen } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import {
  activePlan,
  activeProtection,
  approvedPermission,
  eveningBlock,
  lateEvening,
  videoLimit,
  workBlock,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createBlockSelection, createSelection } from '../../../test/protection/drafts';
import { addRule, createAppTokens, renderRules, setBlockTime } from '../../../test/protection/rulesSteps';
import { advanceClock, applyChange, closeApp, enterText, press, restartApp } from '../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { saveTimeBlock, setRuleEnabled } from '../../store/rules/commands';

async function createTonightBlock() {
  await addRule('Time block');
  await enterText('Name', 'Tonight');
  await setBlockTime('From', 22);
  await setBlockTime('Until', 6);
  for (const day of ['Monday', 'Tuesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
    await press(day, 'checkbox');
  }
  await press('Save time block');
}

test('Acceptance check 5: without a plan a time block shows Inactive and shields nothing', async () => {
  const services = await renderRules(approvedPermission);

  await createTonightBlock();
  await advanceClock(services, 11 * 60);

  expect(screen.getByText('Inactive')).toBeOnTheScreen();
  expect(services.screenTime.isShielded('app:Instagram')).toBe(false);
});

test('Acceptance check 6: a block from 22:00 to 06:00 shields at 23:00 and not at 06:01', async () => {
  const services = await renderRules(activeProtection);
  await createTonightBlock();
  expect(services.screenTime.isShielded('app:Instagram')).toBe(false);

  await advanceClock(services, 11 * 60);
  expect(services.screenTime.isShielded('app:Instagram')).toBe(true);
  expect(screen.getByText('Blocking until 06:00')).toBeOnTheScreen();

  await advanceClock(services, 7 * 60 + 1);
  expect(services.screenTime.isShielded('app:Instagram')).toBe(false);
  expect(screen.queryByText('Blocking until 06:00')).toBeNull();
});

test('Acceptance check 6: the block starts and ends with the app closed throughout', async () => {
  const services = await renderRules(activeProtection);
  await createTonightBlock();
  await closeApp(services);

  services.clock.advance(11 * HOUR_MS);
  expect(services.screenTime.isShielded('app:Instagram')).toBe(true);

  services.clock.advance(7 * HOUR_MS + MINUTE_MS);
  expect(services.screenTime.isShielded('app:Instagram')).toBe(false);
});

test('a cold start that reads notDetermined keeps the shields and asks for nothing', async () => {
  const services = await renderRules(activeProtection, eveningBlock, lateEvening);

  await restartApp(services);
  await press('Rules', 'tab');

  expect(await services.screenTime.getAuthStatus()).toBe('notDetermined');
  expect(services.screenTime.isShielded('app:Instagram')).toBe(true);
  expect(screen.getByText('Blocking until 06:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Allow Screen Time' })).toBeNull();
});

test('the master switch lifts every shield, keeps the rules, and restores the shields', async () => {
  const { screenTime } = await renderRules(activeProtection, eveningBlock, lateEvening);

  await press('All rules', 'switch');
  expect(screenTime.isShielded('app:Instagram')).toBe(false);
  expect(screen.getByText('Inactive')).toBeOnTheScreen();

  await press('All rules', 'switch');
  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test('a rule switched off lifts its shields and stays off after a restart', async () => {
  const services = await renderRules(activeProtection, workBlock);

  await press('Deep work', 'switch');
  await restartApp(services);
  await press('Rules', 'tab');

  expect(screen.getByRole('switch', { name: 'Deep work' })).not.toBeChecked();
  expect(services.screenTime.isShielded('app:Reddit')).toBe(false);
});

test('switching on a rule that would exceed 50 apps is refused with the reason', async () => {
  const fiftyAppsAndDisabledBlock: Scenario = async (store, services) => {
    await eveningBlock(store, services);
    await store.dispatch(setRuleEnabled('evening', false));
    const selection = createBlockSelection(...createAppTokens(50));
    await store.dispatch(saveTimeBlock(createBlockDraft({ id: 'large', name: 'Large', selection })));
  };
  await renderRules(activeProtection, fiftyAppsAndDisabledBlock);

  await press('Evening', 'switch');

  expect(screen.getByText(/iOS can block 50 single apps .* this makes 52/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Evening' })).not.toBeChecked();
});

test('a limit shows the usage reported today as a lower bound', async () => {
  const { screenTime } = await renderRules(activeProtection, videoLimit);

  await applyChange(() => screenTime.emitThreshold('video', 36));

  expect(screen.getByText('At least 36 min used today')).toBeOnTheScreen();
});

test('a change that Screen Time rejects is shown as not applied', async () => {
  const { screenTime } = await renderRules(activeProtection, workBlock);
  screenTime.rejectNextCall('savePolicy');

  await press('Deep work', 'switch');

  expect(screen.getByText('Your last change isn’t applied yet')).toBeOnTheScreen();
});

test('with a plan but no permission the banner leads to Permission', async () => {
  await renderRules(activePlan);

  await press('Allow Screen Time');

  expect(screen.getByText('Quietline can’t')).toBeOnTheScreen();
});

test('an always-available app is exempt from a rule in force', async () => {
  const { screenTime } = await renderRules(activeProtection, eveningBlock, lateEvening);
  await press('Always available');

  screenTime.setNextPickerResult(createSelection('app:TikTok'));
  await press('Choose apps');

  expect(screen.getByText('TikTok')).toBeOnTheScreen();
  expect(screenTime.isShielded('app:TikTok')).toBe(false);
  expect(screenTime.isShielded('app:Instagram')).toBe(true);
});

test.each([
  ['50 apps', createSelection(...createAppTokens(50)), /iOS can keep 49 apps available/],
  ['a category', { applicationTokens: [], categoryTokens: ['category:Games'] }, /Only single apps/],
])('picking %s as always available is explained', async (_description, selection, expectedMessage) => {
  const { screenTime } = await renderRules(activeProtection);
  await press('Always available');

  screenTime.setNextPickerResult(selection);
  await press('Choose apps');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screenTime.getPolicy()?.alwaysAvailableTokens).toEqual([]);
});

test('the help says what to do about an app that stays blocked', async () => {
  await renderRules(activeProtection, workBlock);

  await press('If blocking goes wrong');

  expect(screen.getByText(/choose its apps again/)).toBeOnTheScreen();
  expect(screen.getByText(/Turn All rules off and on/)).toBeOnTheScreen();
  expect(screen.getByText(/turn Quietline off in Settings/)).toBeOnTheScreen();
});

test('a token that iOS has changed is replaced by choosing the apps again in the editor', async () => {
  const { screenTime } = await renderRules(activeProtection, eveningBlock, lateEvening);
  screenTime.setNextPickerResult(createSelection('app:Instagram2'));

  await press('Evening');
  await press('2 apps');
  await press('Save time block');

  expect(screenTime.getShieldSet().applicationTokens).toEqual(['app:Instagram2']);
});

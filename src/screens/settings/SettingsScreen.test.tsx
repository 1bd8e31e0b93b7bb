import { screen, within } from '@testing-library/react-native';
import { feedbackInEveryStatus } from '../../../dev/scenarios/feedback';
import { onboarded } from '../../../dev/scenarios/launcher';
import {
  activeProtection,
  changeDelay,
  deniedPermission,
  eveningBlock,
  expiredPlan,
  lateEvening,
  requestedUnlock,
} from '../../../dev/scenarios/protection';
import { advanceClock, press, renderApp } from '../../../test/renderApp';

const ONBOARDING_TITLE = 'Which apps do you really need?';
const BLOCKING_SCENARIOS = [activeProtection, eveningBlock, lateEvening];

async function openSettings(scenarios = []) {
  const services = await renderApp({ scenarios: [onboarded, ...scenarios] });
  await press('Settings', 'tab');
  return services;
}

async function confirmReset() {
  await press('Reset all data');
  await press('Erase everything');
}

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Quietline 1.0.0 (1)')).toBeOnTheScreen();
});

test.each([
  [[], /^Free/, 'Needed only for blocking'],
  [[activeProtection], 'Active', 'Allowed'],
  [[expiredPlan, deniedPermission], /^Ended/, 'Not allowed'],
])('reports the plan and the permission (case %#)', async (scenarios, planText, permissionText) => {
  await openSettings(scenarios);

  expect(within(screen.getByRole('button', { name: 'Plan' })).getByText(planText)).toBeOnTheScreen();
  expect(screen.getByText(permissionText)).toBeOnTheScreen();
});

test.each(['Add the widget', 'Hide pages', 'Connect an app', 'Privacy', 'Terms of use'])(
  'opens "%s"',
  async title => {
    await openSettings();

    await press(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test('the terms link to Apple’s licence agreement', async () => {
  const { calls } = await openSettings();
  await press('Terms of use');

  await press(/Apple’s licence agreement/);

  expect(calls.openedExternalUrls).toEqual([expect.stringMatching(/^https:\/\/www\.apple\.com\/legal\//)]);
});

test('a licence shows its copyright and its terms', async () => {
  await openSettings();
  await press('Licences');

  await press('sxp-studio/app-list-catalog');

  expect(screen.getByText('Copyright (c) 2025 SXP Studio')).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

describe('data reset', () => {
  test('names the unsent feedback, and Cancel keeps it', async () => {
    await openSettings([feedbackInEveryStatus]);

    await press('Reset all data');
    expect(screen.getByText('2 unsent messages will be lost')).toBeOnTheScreen();
    expect(screen.getByText(/“Shorts came back.*“Could a time block/s)).toBeOnTheScreen();

    await press('Cancel');
    expect(screen.getByText('1 failed · 1 queued · 1 sent')).toBeOnTheScreen();
  });

  test('ends blocking and returns to onboarding', async () => {
    const { screenTime } = await openSettings(BLOCKING_SCENARIOS);

    await confirmReset();

    expect(screenTime.isShielded('app:Instagram')).toBe(false);
    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.getByRole('heading', { name: ONBOARDING_TITLE })).toBeOnTheScreen();
  });

  test('says when it did not finish, and finishes on a retry', async () => {
    const { sqlFile } = await openSettings();
    sqlFile.failStatements(/DELETE FROM "feedback"/);
    await confirmReset();
    expect(screen.getByText('The reset didn’t finish')).toBeOnTheScreen();

    sqlFile.failStatements(null);
    await press('Try again');

    expect(screen.getByRole('heading', { name: ONBOARDING_TITLE })).toBeOnTheScreen();
  });

  test('is refused during the change delay', async () => {
    const { screenTime } = await openSettings([...BLOCKING_SCENARIOS, changeDelay]);

    await confirmReset();

    expect(screen.getByRole('heading', { name: 'This change has to wait' })).toBeOnTheScreen();
    expect(screenTime.isShielded('app:Instagram')).toBe(true);
  });

  test('works once an unlock request has waited out the delay', async () => {
    const services = await openSettings([...BLOCKING_SCENARIOS, changeDelay, requestedUnlock]);
    await advanceClock(services, 60);

    await confirmReset();

    expect(services.screenTime.isShielded('app:Instagram')).toBe(false);
  });
});

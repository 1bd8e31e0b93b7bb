import { fireEvent, screen } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import { idleWeeks, weeksOfUse } from '../../../dev/scenarios/insights';
import { onboarded } from '../../../dev/scenarios/launcher';
import {
  activeProtection,
  changeDelay,
  reachedVideoLimit,
  runningFocus,
} from '../../../dev/scenarios/protection';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import {
  advanceClock,
  applyChange,
  closeApp,
  press,
  renderApp,
  restartApp,
  returnToApp,
} from '../../../test/renderApp';
import { MINUTES_PER_DAY, SECOND_MS } from '../../constants/time';

async function openInsights(...scenarios: Scenario[]) {
  const services = await renderApp({ scenarios });
  await press('Insights', 'tab');
  return services;
}

test('a first-day user sees invitations and no zeros', async () => {
  await openInsights(onboarded);

  expect(screen.getByText('Today is day one')).toBeOnTheScreen();
  expect(screen.getByText('Make time for one thing')).toBeOnTheScreen();
  expect(screen.queryByText(/^0\b/)).toBeNull();
});

test('data reset leaves Insights empty', async () => {
  const services = await openInsights(weeksOfUse);
  await press('Settings', 'tab');
  await press('Reset all data');
  await press('Erase everything');

  await closeApp(services);
  await renderApp({ services });
  await press('Insights', 'tab');

  expect(screen.getByText('Today is day one')).toBeOnTheScreen();
  expect(screen.getByText('Write your first check-in')).toBeOnTheScreen();
  expect(screen.getByText('Make time for one thing')).toBeOnTheScreen();
  expect(screen.queryByText('Backed out at a pause')).toBeNull();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

describe('the calendar', () => {
  test('shows the current and the best streak', async () => {
    await openInsights(weeksOfUse);

    expect(screen.getByLabelText('8 calm days in a row')).toBeOnTheScreen();
    expect(screen.getByText('Best streak: 13 days')).toBeOnTheScreen();
  });

  test('pages from the current month back to the first', async () => {
    await openInsights(weeksOfUse);
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

    await press('Previous month');

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Thursday 24 December, not calm' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('moves on at midnight while it is in view', async () => {
    const services = await openInsights(onboarded);

    await advanceClock(services, MINUTES_PER_DAY);

    expect(screen.getByLabelText('1 calm day in a row')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Thursday 21 January, today' })).toBeOnTheScreen();
  });

  test('reports a failed update, and adds the days on a retry', async () => {
    const services = await openInsights(onboarded);
    services.sqlFile.failStatements(/INSERT INTO calm_days/);
    await advanceClock(services, MINUTES_PER_DAY);
    expect(screen.getByText(/latest days couldn’t be added/)).toBeOnTheScreen();

    services.sqlFile.failStatements(null);
    await press('Try again');

    expect(screen.getByRole('button', { name: 'Thursday 21 January, today' })).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t be added/)).toBeNull();
  });

  test('reports a failed query, and loads on a retry', async () => {
    const services = await openInsights(weeksOfUse);
    services.sqlFile.failStatements(/FROM calm_days/);
    await press('Previous month');
    expect(screen.getByText('Your calendar couldn’t be loaded.')).toBeOnTheScreen();

    services.sqlFile.failStatements(null);
    await press('Try again');

    expect(screen.getByRole('button', { name: 'Friday 25 December, calm' })).toBeOnTheScreen();
  });
});

describe('a day', () => {
  test('lists its sessions, grants and breaches, and whether rules were active', async () => {
    await openInsights(weeksOfUse);

    await press('Monday 11 January, not calm');

    const expectedTexts = [
      'A daily limit was reached.',
      '10:00 · 25 min, completed',
      '10:25 · 5 min',
      '11:35 · 45 min limit',
      'Your rules were active',
    ];
    expectedTexts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test.each([
    ['Monday 4 January, not calm', '2 Borrows, and no Focus session completed.'],
    ['Wednesday 13 January, calm', 'No limit reached, and a Focus session completed.'],
    ['Thursday 14 January, calm', 'No limit reached, and no Borrows.'],
  ])('%s gives its reason', async (label, expectedReason) => {
    await openInsights(weeksOfUse);

    await press(label);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  test('says when no rule was active', async () => {
    await openInsights(idleWeeks);

    await press('Monday 11 January, calm');

    expect(screen.getByText('No rules were active')).toBeOnTheScreen();
  });
});

describe('dismissing a breach', () => {
  async function dismissBreachOn(dayLabel: string) {
    await press(dayLabel);
    await press('Not right?');
    await press('Dismiss this report');
  }

  test('of a past day joins the streaks around it, also after a restart', async () => {
    const services = await openInsights(weeksOfUse);

    await dismissBreachOn('Monday 11 January, not calm');
    expect(screen.getByText('A calm day')).toBeOnTheScreen();
    await restartApp(services);
    await press('Insights', 'tab');

    expect(screen.getByLabelText('9 calm days in a row')).toBeOnTheScreen();
  });

  test('of today lifts the shield', async () => {
    const { screenTime } = await openInsights(onboarded, activeProtection, reachedVideoLimit);
    expect(screenTime.isShielded('app:YouTube')).toBe(true);

    await dismissBreachOn('Wednesday 20 January, today');

    expect(screenTime.isShielded('app:YouTube')).toBe(false);
    expect(screen.getByText('Calm so far')).toBeOnTheScreen();
  });

  test('of today keeps the shield while the change delay is locked', async () => {
    const { screenTime } = await openInsights(onboarded, activeProtection, reachedVideoLimit, changeDelay);

    await dismissBreachOn('Wednesday 20 January, today');

    expect(screenTime.isShielded('app:YouTube')).toBe(true);
    expect(screen.getByText('This change has to wait')).toBeOnTheScreen();
  });
});

describe('the week', () => {
  test('shows Focus minutes by day, and how often the user backed out', async () => {
    await openInsights(weeksOfUse);

    expect(screen.getByLabelText('Focus, in total: 2 h 45 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday, 1 hour 30 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Backed out at a pause: 6 of 9 times')).toBeOnTheScreen();
  });

  test('pages both charts together', async () => {
    await openInsights(weeksOfUse);

    await press('Previous week');

    expect(screen.getByLabelText('Focus, in total: 3 h 30 min')).toBeOnTheScreen();
    expect(screen.getByTestId('usage-chart')).toHaveProp('weekStartsAt', Date.parse('2027-01-11T00:00Z'));
  });

  test('links to the permission in place of the report', async () => {
    await openInsights(onboarded);
    expect(screen.queryByTestId('usage-chart')).toBeNull();

    await press('See your screen time');

    expect(screen.getByRole('heading', { name: /Screen Time/ })).toBeOnTheScreen();
  });
});

describe('the review prompt', () => {
  const waitIdle = () => applyChange(() => jest.advanceTimersByTime(3 * SECOND_MS));

  test('appears once a version', async () => {
    const services = await openInsights(weeksOfUse);
    const reopenInsights = async () => {
      await restartApp(services);
      await press('Insights', 'tab');
      await waitIdle();
    };
    await waitIdle();
    await reopenInsights();
    expect(services.calls.reviewRequestCount).toBe(1);

    services.deviceInfo.appVersion = '1.1.0';
    await reopenInsights();

    expect(services.calls.reviewRequestCount).toBe(2);
  });

  test.each([
    ['after calm days without Focus or rules', [idleWeeks]],
    ['during a Focus session', [weeksOfUse, runningFocus]],
  ])('does not appear %s', async (_title, scenarios) => {
    const { calls } = await openInsights(...scenarios);

    await waitIdle();

    expect(calls.reviewRequestCount).toBe(0);
  });

  test.each<[string, (services: FakeServices) => unknown]>([
    ['a touch', () => fireEvent(screen.getByText('January'), 'touchStart')],
    ['opening a day', () => press('Monday 18 January, calm')],
    ['leaving the tab', () => press('Home', 'tab')],
    ['leaving the app', returnToApp],
  ])('is cancelled by %s', async (_title, interact) => {
    const services = await openInsights(weeksOfUse);

    await interact(services);
    await waitIdle();

    expect(services.calls.reviewRequestCount).toBe(0);
  });
});

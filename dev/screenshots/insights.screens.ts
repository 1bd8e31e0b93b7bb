import { expect, test, type PreviewPage } from '../../test/e2e/fixtures';
import { capture } from './capture';

function scrollToTop(app: PreviewPage, heading: string): Promise<void> {
  return app.getByRole('heading', heading).evaluate(element => element.scrollIntoView({ block: 'start' }));
}

test('first day', async ({ app }) => {
  await app.open();
  await app.press('Insights', 'tab');
  await capture(app, 'insights-first-day');
  await scrollToTop(app, 'This week');
  await capture(app, 'insights-first-day-week');
  await app.press('Add check-in');
  await app.press('Save check-in');
  await capture(app, 'insights-check-in-error');
});

test('history', async ({ app }) => {
  await app.open({ scenarios: ['weeksOfUse'] });
  await app.press('Insights', 'tab');
  await capture(app, 'insights-calendar');
  await scrollToTop(app, 'This week');
  await capture(app, 'insights-week');
  await app.phone.getByTestId('usage-chart').evaluate(report => (report.style.opacity = '0'));
  await app.press('Previous week');
  await app.press('Previous week');
  await capture(app, 'insights-week-report-pending');
  await scrollToTop(app, 'Check-ins');
  await capture(app, 'insights-check-ins');
  await app.press('All check-ins');
  await capture(app, 'insights-check-in-list');
  await app.press('Week of 11 January');
  await capture(app, 'insights-check-in-edit');
  await app.press('Delete check-in');
  await capture(app, 'insights-check-in-delete');
});

test('days', async ({ app }) => {
  await app.open({ scenarios: ['weeksOfUse', 'reachedVideoLimit'] });
  await app.press('Insights', 'tab');
  await app.press('Tuesday 19 January, calm');
  await capture(app, 'insights-day-calm');
  await app.getByRole('button', 'Dismiss').click({ position: { x: 20, y: 20 } });
  await app.press('Monday 11 January, not calm');
  await capture(app, 'insights-day-breach');
  await app.press('Not right?');
  await capture(app, 'insights-day-dismiss');

  await app.advanceClock(24 * 60);
  await app.reload();
  await app.press('Insights', 'tab');
  await capture(app, 'insights-fresh-start');
});

test('check-in', async ({ app }) => {
  await app.open({ scenarios: ['weeksOfUse'] });
  await app.press('Insights', 'tab');
  await app.press('How was last week?');
  await app.press('Good, 4 of 5', 'radio');
  await app.enterText('Note', 'Evenings were easier. Lunchtime is still where the hours go.');
  await capture(app, 'insights-check-in');
  await app.press('Protected hours', 'checkbox');
  await app.press('Less scrolling', 'checkbox');
  await capture(app, 'insights-check-in-changes');
  await app.press('Save check-in');
  await expect(app.getByText('Check-in saved')).toBeVisible();
  await capture(app, 'insights-check-in-saved');
});

test('longest names', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'activeProtection', 'longestRecordNames'] });
  await app.press('Insights', 'tab');
  await app.press('Wednesday 20 January, today');
  await capture(app, 'insights-day-longest-names');
});

test('failed queries', async ({ app }) => {
  await app.open({ scenarios: ['idleWeeks'] });
  await app.getByRole('tab', 'Home').waitFor();
  await app.closeApp();
  await app.useServices(services => {
    const { openSqlDriver } = services;
    services.openSqlDriver = async () => {
      const driver = await openSqlDriver();
      const failingPattern = /FROM calm_days WHERE local_date BETWEEN|is_stale/;
      return {
        ...driver,
        queryRows: (sql, parameters) =>
          failingPattern.test(sql)
            ? Promise.reject(new Error('disk I/O error'))
            : driver.queryRows(sql, parameters),
      };
    };
  });
  await app.openApp();
  await app.press('Insights', 'tab');
  await expect(app.getByText('Your calendar couldn’t be loaded.')).toBeVisible();
  await capture(app, 'insights-failure');
});

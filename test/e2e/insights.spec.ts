import { expect, test, type PreviewPage } from './fixtures';

async function openInsights(app: PreviewPage, ...scenarios: string[]) {
  await app.open({ scenarios });
  await app.press('Insights', 'tab');
}

test('Acceptance check 11: adding a second check-in in one week opens the first', async ({ app }) => {
  await openInsights(app, 'idleWeeks');
  await app.press('Add check-in');
  await app.press('Good, 4 of 5', 'radio');
  await app.enterText('Note', 'Slept better');
  await app.press('Save check-in');
  await app.press('Done');
  await app.reload();
  await app.press('Insights', 'tab');

  await app.press('Add check-in');

  await expect(app.getByRole('textbox', 'Note')).toHaveValue('Slept better');
  await expect(app.getByRole('radio', 'Good, 4 of 5')).toBeChecked();
  await app.enterText('Note', 'Slept much better');
  await app.press('Save changes');
  await app.press('Done');
  await expect(app.getByRole('button', /^Week of/)).toHaveText([/Slept much better/]);
});

test('dismissing a wrong breach lifts today’s shield', async ({ app }) => {
  const isShielded = () => app.useServices(({ screenTime }) => screenTime.isShielded('app:YouTube'));
  await openInsights(app, 'onboarded', 'activeProtection', 'reachedVideoLimit');
  await app.press('Wednesday 20 January, today');
  await expect(app.getByText('Not calm so far')).toBeVisible();
  expect(await isShielded()).toBe(true);

  await app.press('Not right?');
  await app.press('Dismiss this report');

  await expect(app.getByText('Calm so far')).toBeVisible();
  await expect.poll(isShielded).toBe(false);
});

test('the calendar, the week and the check-ins page through the history', async ({ app }) => {
  await openInsights(app, 'weeksOfUse');
  await expect(app.getByText('Best streak: 13 days')).toBeVisible();
  await expect(app.getByText('6 of 9 times')).toBeVisible();

  await app.press('Previous month');
  await expect(app.getByRole('button', 'Thursday 24 December, not calm')).toBeVisible();

  await app.press('Previous week');
  await expect(app.getByText('3 h 30 min')).toBeVisible();

  await app.press('All check-ins');
  await app.press('Week of 21 December 2026');
  await expect(app.getByRole('textbox', 'Note')).toHaveValue(/^Mornings are fine/);
});

import { screen } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import { idleWeeks, weeksOfUse } from '../../../dev/scenarios/insights';
import { onboarded } from '../../../dev/scenarios/launcher';
import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { advanceClock, enterText, press, renderApp, restartApp } from '../../../test/renderApp';
import { MINUTES_PER_DAY } from '../../constants/time';

async function openCheckIn(scenario: Scenario = idleWeeks) {
  const services = await renderApp({ scenarios: [scenario] });
  await press('Insights', 'tab');
  await press('Add check-in');
  return services;
}

async function saveCheckIn(note = '') {
  await press('Good, 4 of 5', 'radio');
  await enterText('Note', note);
  await press(/^Save/);
}

function readCheckIns({ sqlFile }: FakeServices) {
  return sqlFile.connection.all('SELECT week_start, mood, note FROM check_ins');
}

test('Acceptance check 11: adding a second check-in in one week opens the first', async () => {
  const services = await openCheckIn();
  await press('More Focus', 'checkbox');
  await saveCheckIn('Slept better');
  await press('Done');
  await advanceClock(services, 4 * MINUTES_PER_DAY);

  await press('Add check-in');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept better');
  expect(screen.getByRole('radio', { name: 'Good, 4 of 5' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'More Focus' })).toBeChecked();
  await saveCheckIn('Slept much better');
  expect(readCheckIns(services)).toEqual([{ week_start: '2027-01-18', mood: 4, note: 'Slept much better' }]);
});

test.each([
  ['a second row for one week', '2027-01-18', /UNIQUE/],
  ['a week that starts on a Tuesday', '2027-01-19', /CHECK/],
])('the database rejects %s', async (_title, weekStart, expectedError) => {
  const { sqlFile } = await openCheckIn();
  await saveCheckIn();

  expect(() =>
    sqlFile.connection.run("INSERT INTO check_ins VALUES ('id', ?, 3, '', '[]', 0)", [weekStart]),
  ).toThrow(expectedError);
});

test('the offer ends with a save, survives a restart and returns on Monday', async () => {
  const services = await openCheckIn();
  await saveCheckIn();
  await restartApp(services);
  await press('Insights', 'tab');
  await advanceClock(services, 4 * MINUTES_PER_DAY);
  expect(screen.queryByText('How was last week?')).toBeNull();

  await advanceClock(services, MINUTES_PER_DAY);
  await press('How was last week?');

  expect(screen.getByRole('radio', { name: 'Good, 4 of 5' })).not.toBeChecked();
});

test('the first week has no offer, but accepts a check-in', async () => {
  const services = await openCheckIn(onboarded);
  expect(screen.queryByText('How was last week?', { includeHiddenElements: true })).toBeNull();

  await saveCheckIn();

  expect(readCheckIns(services)).toHaveLength(1);
});

test('the form opens with last week in numbers', async () => {
  await openCheckIn(weeksOfUse);

  expect(screen.getByText('Last week in numbers')).toBeOnTheScreen();
  ['Calm days: 6 of 7', 'Focus: 3 h 30 min', 'Borrows: 3', 'Limits reached: 1'].forEach(label =>
    expect(screen.getByLabelText(label)).toBeOnTheScreen(),
  );
});

test('a mood is required', async () => {
  const services = await openCheckIn();

  await press('Save check-in');

  expect(screen.getByText('Choose how the week felt.')).toBeOnTheScreen();
  expect(readCheckIns(services)).toEqual([]);
});

test('a note over 500 characters is counted and not saved', async () => {
  const services = await openCheckIn();

  await saveCheckIn('a'.repeat(501));

  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(readCheckIns(services)).toEqual([]);
});

test('a failed save keeps the draft', async () => {
  const { sqlFile } = await openCheckIn();
  sqlFile.failStatements(/INSERT INTO check_ins/);

  await saveCheckIn('It’s 100% "mine"');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('It’s 100% "mine"');
});

test('leaving with a draft asks first', async () => {
  await openCheckIn();
  await enterText('Note', 'Half a thought');

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a draft begun on Sunday stays in its week after midnight', async () => {
  const services = await openCheckIn();
  await advanceClock(services, 5 * MINUTES_PER_DAY);

  await saveCheckIn();

  expect(readCheckIns(services)).toMatchObject([{ week_start: '2027-01-18' }]);
});

test.each([
  ['Fewer apps', 'Edit your launcher', 'Apps'],
  ['Quieter Home Screen', 'Hide Home Screen pages', 'Hide pages'],
  ['Protected hours', 'Add a time block', /time block/i],
  ['Less time in an app', 'Add a daily limit', /daily limit/i],
  ['More Focus', 'Start a Focus', /Focus/],
  ['Fewer Borrows', 'Adjust Borrow', 'Borrow settings'],
  ['Less scrolling', 'Choose social filters', /Social/],
])('after a save, "%s" links to its screen', async (chipLabel, linkLabel, expectedHeading) => {
  await openCheckIn();
  await press(chipLabel, 'checkbox');
  await saveCheckIn();

  await press(linkLabel);

  expect(screen.getAllByRole('heading', { name: expectedHeading })).not.toHaveLength(0);
});

test('the list is newest first', async () => {
  await openCheckIn(weeksOfUse);
  await saveCheckIn();
  await press('Done');

  expect(screen.getAllByText(/^Week of/).map(title => title.props.children)).toEqual([
    'Week of 18 January',
    'Week of 11 January',
    'Week of 4 January',
  ]);
});

test('a deleted check-in leaves the list', async () => {
  await renderApp({ scenarios: [weeksOfUse] });
  await press('Insights', 'tab');
  await press('Week of 11 January');

  await press('Delete check-in');
  await press('Delete');

  expect(screen.queryByText('Week of 11 January')).toBeNull();
  expect(screen.getByText('Week of 28 December 2026')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { onboarded } from '../../../dev/scenarios/launcher';
import {
  activeProtection,
  changeDelay,
  eveningBlock,
  focusApps,
  hourCooldown,
  lateEvening,
  runningBorrow,
  runningFocus,
  workBlock,
} from '../../../dev/scenarios/protection';
import { createBlockDraft, createBlockSelection, createSelection } from '../../../test/protection/drafts';
import { pressTwice } from '../../../test/protection/rulesSteps';
import {
  advanceClock,
  applyChange,
  closeApp,
  press,
  renderApp,
  restartApp,
  returnToApp,
  setSlider,
} from '../../../test/renderApp';
import { MINUTE_MS } from '../../constants/time';
import { saveTimeBlock } from '../../store/rules/commands';

const BLOCKED_EVENING = [activeProtection, eveningBlock, lateEvening];

async function openBorrow(scenarios = BLOCKED_EVENING) {
  const services = await renderApp({ scenarios: [onboarded, ...scenarios] });
  await press('Borrow');
  return services;
}

function addBlock(values) {
  return async store => {
    await store.dispatch(saveTimeBlock(createBlockDraft(values)));
  };
}

async function borrowForTwoMinutes() {
  await setSlider('Length', 2);
  await press('Borrow for 2 minutes');
}

async function saveDailyCount(dailyCount) {
  await press('Settings');
  await setSlider('Borrows a day', dailyCount);
  await press('Save');
}

async function turnPauseOn() {
  await press('Settings');
  await press('Pause before opening', 'switch');
  await press('Save');
}

test('Acceptance check 8: a borrowed app is unshielded, and shielded again after 2 minutes', async () => {
  const services = await openBorrow();

  await borrowForTwoMinutes();
  expect(services.screenTime.isShielded('app:Instagram')).toBe(false);

  await advanceClock(services, 2);
  expect(services.screenTime.isShielded('app:Instagram')).toBe(true);
});

test('Acceptance check 8 with the app closed: the app is shielded again after 2 minutes', async () => {
  const services = await openBorrow();
  await borrowForTwoMinutes();
  await closeApp(services);
  expect(services.screenTime.isShielded('app:Instagram')).toBe(false);

  services.clock.advance(2 * MINUTE_MS);

  expect(services.screenTime.isShielded('app:Instagram')).toBe(true);
});

test('Acceptance check 9: a second Borrow during the cooldown is refused with the time remaining', async () => {
  const services = await openBorrow([...BLOCKED_EVENING, hourCooldown]);
  await borrowForTwoMinutes();

  await advanceClock(services, 10);

  expect(screen.getByText('Borrow again in 52 minutes')).toBeOnTheScreen();
});

test('unshields only the chosen app', async () => {
  const services = await openBorrow();
  await press('Choose app 2', 'radio');

  await borrowForTwoMinutes();

  expect(services.screenTime.getShieldSet().applicationTokens).toEqual(['app:Instagram']);
});

test('a double tap starts one grant', async () => {
  const services = await openBorrow();
  const borrowButton = screen.getByRole('button', { name: /^Borrow for/ });

  fireEvent.press(borrowButton);
  fireEvent.press(borrowButton);
  await applyChange();

  expect(services.sqlFile.connection.all('SELECT id FROM borrow_grants')).toHaveLength(1);
});

test('End now shields the app at once', async () => {
  const services = await openBorrow([...BLOCKED_EVENING, runningBorrow]);

  await press('End now');

  expect(services.screenTime.isShielded('app:Instagram')).toBe(true);
});

test('Another app borrows one app of a blocked category', async () => {
  const services = await openBorrow([activeProtection, workBlock]);
  services.screenTime.setNextPickerResult(createSelection('app:Chess'));
  await press('Another app');

  await borrowForTwoMinutes();

  expect(services.screenTime.isShielded('app:Chess')).toBe(false);
});

test('explains that Another app takes exactly one app', async () => {
  await openBorrow([activeProtection, workBlock]);

  await press('Another app');

  expect(screen.getByText('Choose just one app, not several or a category.')).toBeOnTheScreen();
});

test.each([
  ['Borrow needs the plan', []],
  ['Nothing is blocked right now', [activeProtection, eveningBlock]],
  ['Not during Focus', [...BLOCKED_EVENING, focusApps, runningFocus]],
])('refuses with "%s"', async (expectedTitle, scenarios) => {
  await openBorrow(scenarios);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('refuses once the daily count is used', async () => {
  const services = await openBorrow();
  await saveDailyCount(1);
  await borrowForTwoMinutes();

  await advanceClock(services, 2);

  expect(screen.getByText('That’s all for today')).toBeOnTheScreen();
});

test('settings survive a restart', async () => {
  const services = await openBorrow();
  await saveDailyCount(0);

  await restartApp(services);
  await press('Borrow');

  expect(screen.getByText('Borrow is off')).toBeOnTheScreen();
});

test('the change delay holds back a change of settings', async () => {
  await openBorrow([...BLOCKED_EVENING, changeDelay]);

  await saveDailyCount(10);

  expect(screen.getByText('This change has to wait')).toBeOnTheScreen();
});

test('the pause allows Continue only when it ends', async () => {
  const services = await openBorrow();
  await turnPauseOn();
  await borrowForTwoMinutes();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await advanceClock(services, 10 / 60);
  await press('Continue');

  expect(services.screenTime.isShielded('app:Instagram')).toBe(false);
});

test('leaving the app restarts the pause', async () => {
  const services = await openBorrow();
  await turnPauseOn();
  await borrowForTwoMinutes();
  await advanceClock(services, 8 / 60);

  await returnToApp(services);

  expect(screen.getByRole('timer')).toHaveTextContent('10');
});

test('backing out of the pause is recorded and uses no Borrow', async () => {
  const services = await openBorrow();
  await turnPauseOn();
  await borrowForTwoMinutes();

  await press('Not now');

  expect(services.sqlFile.connection.all('SELECT backed_out FROM pause_outcomes')).toEqual([
    { backed_out: 1 },
  ]);
  expect(screen.getByText('3 of 3 left today')).toBeOnTheScreen();
});

test('an app whose block ends during the pause is not replaced by another', async () => {
  const selection = createBlockSelection('app:YouTube');
  const lunchBlock = addBlock({ id: 'lunch', startMinute: 11 * 60, endMinute: 12 * 60 + 1, selection });
  const services = await openBorrow([activeProtection, lunchBlock, workBlock]);
  await turnPauseOn();
  await press('Borrow for 5 minutes');

  await advanceClock(services, 1);
  await press('Continue');

  expect(services.screenTime.getGrant()).toBeNull();
  expect(screen.getByText(/isn’t blocked any more/)).toBeOnTheScreen();
});

test('names the day on which a block ends more than a day ahead', async () => {
  await openBorrow([activeProtection, addBlock({ days: [3, 4], startMinute: 540, endMinute: 540 })]);

  expect(screen.getByText('Evening · until Fri 09:00')).toBeOnTheScreen();
});

test('a double tap on Another app presents one picker', async () => {
  const { screenTime } = await openBorrow([activeProtection, workBlock]);
  const pickSelection = jest.spyOn(screenTime, 'pickSelection');

  await pressTwice('Another app');

  expect(pickSelection).toHaveBeenCalledTimes(1);
});

test('says so when the picker fails to open', async () => {
  const { screenTime } = await openBorrow([activeProtection, workBlock]);
  screenTime.rejectNextCall('pickSelection');

  await press('Another app');

  expect(screen.getByText(/The list of apps didn’t open/)).toBeOnTheScreen();
});

test('the settings show a locked change delay before any edit', async () => {
  await openBorrow([...BLOCKED_EVENING, changeDelay]);

  await press('Settings');

  expect(screen.getByText('Changes are locked')).toBeOnTheScreen();
});

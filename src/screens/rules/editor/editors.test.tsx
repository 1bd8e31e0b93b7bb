import { screen } from '@testing-library/react-native';
import {
  activePlan,
  activeProtection,
  eveningBlock,
  lateEvening,
  reachedVideoLimit,
  workBlock,
} from '../../../../dev/scenarios/protection';
import { createSelection } from '../../../../test/protection/drafts';
import {
  addRule,
  createAppTokens,
  pressTwice,
  renderRules,
  setBlockTime,
} from '../../../../test/protection/rulesSteps';
import { applyChange, enterText, press, returnToApp, setSlider } from '../../../../test/renderApp';

const KEEP_AVAILABLE_QUESTION = 'Keep Quietline and Shortcuts available?';

test('a block without a name, a day or 15 minutes is not saved, and each field says why', async () => {
  const { screenTime } = await renderRules(activeProtection, workBlock);
  await press('Deep work');

  await enterText('Name', '  ');
  await setBlockTime('Until', 9, 14);
  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await press(day, 'checkbox');
  }
  await press('Save time block');

  expect(screen.getByText('Give this block a name.')).toBeOnTheScreen();
  expect(screen.getByText('iOS needs a block to last at least 15 minutes.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(screenTime.getPolicy()?.blocks[0]?.endMinute).toBe(17 * 60);
});

test('an end equal to the start is described as 24 hours', async () => {
  await renderRules(activeProtection, workBlock);
  await press('Deep work');

  await setBlockTime('Until', 9);

  expect(screen.getByText('Blocks for 24 hours, Monday to Friday.')).toBeOnTheScreen();
  expect(screen.getByText('Until, next day')).toBeOnTheScreen();
});

test('51 apps are explained before saving and are not saved', async () => {
  const { screenTime } = await renderRules(activeProtection);
  screenTime.setNextPickerResult(createSelection(...createAppTokens(51)));

  await addRule('Daily limit');
  expect(screen.getByText(/iOS can block 50 single apps/)).toBeOnTheScreen();

  await press('Save daily limit');
  expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
  expect(screenTime.getPolicy()?.limits).toEqual([]);
});

test('cancelling the picker keeps the earlier selection', async () => {
  const { screenTime } = await renderRules(activeProtection, eveningBlock);
  await press('Evening');

  screenTime.setNextPickerResult(null);
  await press('2 apps');

  expect(screen.getByRole('button', { name: '2 apps' })).toBeOnTheScreen();
});

test('a category asks to keep Quietline and Shortcuts available before saving', async () => {
  const { screenTime } = await renderRules(activeProtection);
  screenTime.setNextPickerResult({ applicationTokens: [], categoryTokens: ['category:Productivity'] });

  await addRule('Time block');

  expect(screen.getByText(KEEP_AVAILABLE_QUESTION)).toBeOnTheScreen();
});

test('"Everything else" shields every app but those kept available', async () => {
  const { screenTime } = await renderRules(activeProtection, eveningBlock, lateEvening);
  await press('Evening');

  await press('Everything else', 'switch');
  screenTime.setNextPickerResult(createSelection('app:Quietline', 'app:Shortcuts'));
  await press('Choose apps to keep');
  await press('Save time block');

  expect(screenTime.isShielded('app:Chess')).toBe(true);
  expect(screenTime.isShielded('app:Shortcuts')).toBe(false);
});

test('choosing apps without permission asks for it and returns to the draft', async () => {
  await renderRules(activePlan);
  await addRule('Time block');
  await enterText('Name', 'Bedtime');

  await press('Choose apps');
  await press('Continue');
  await press('Choose apps');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bedtime');
  expect(screen.getByRole('button', { name: '3 apps' })).toBeOnTheScreen();
});

test('losing permission removes the void tokens from an open draft', async () => {
  const services = await renderRules(activeProtection);
  await addRule('Time block');

  services.screenTime.revokeAuth();
  await returnToApp(services);

  expect(screen.getByRole('button', { name: 'Choose apps' })).toBeOnTheScreen();
});

test('a double tap on Save creates one rule', async () => {
  const { screenTime } = await renderRules(activeProtection);
  await addRule('Daily limit');

  await pressTwice('Save daily limit');

  expect(screenTime.getPolicy()?.limits).toHaveLength(1);
  expect(screen.getByRole('tab', { name: 'Rules', selected: true })).toBeOnTheScreen();
});

test('a failed write keeps the draft for a second attempt', async () => {
  const services = await renderRules(activeProtection, eveningBlock);
  await press('Evening');
  await enterText('Name', 'Night');

  services.sqlFile.failStatements(/time_blocks/);
  await press('Save time block');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();

  services.sqlFile.failStatements(null);
  await press('Save time block');
  expect(screen.getByRole('switch', { name: 'Night' })).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await renderRules(activeProtection, eveningBlock);
  await press('Evening');
  await enterText('Name', 'Night');

  await press('Back');
  await press('Discard');

  expect(screen.getByRole('switch', { name: 'Evening' })).toBeOnTheScreen();
});

test('deleting a rule needs confirmation and lifts its shields', async () => {
  const { screenTime } = await renderRules(activeProtection, workBlock);
  await press('Deep work');

  await press('Delete time block');
  expect(screenTime.isShielded('app:Reddit')).toBe(true);

  await press('Delete');
  expect(screenTime.isShielded('app:Reddit')).toBe(false);
  expect(screen.getByText('No rules yet')).toBeOnTheScreen();
});

test('a new limit shields its apps and closes its platforms once it is reached', async () => {
  const { screenTime } = await renderRules(activeProtection);
  await addRule('Daily limit');
  await setSlider('Minutes a day', 90);
  await press('Close YouTube in Social', 'checkbox');
  await press('Save daily limit');
  expect(screen.getByText('1 h 30 min a day ·')).toBeOnTheScreen();

  await applyChange(() => screenTime.emitThreshold(screenTime.getPolicy()!.limits[0]!.id));
  await press('Social', 'tab');

  expect(screenTime.isShielded('app:YouTube')).toBe(true);
  expect(screen.getByText(/until midnight/)).toBeOnTheScreen();
});

test('a reached limit can be lifted for today', async () => {
  const { screenTime } = await renderRules(activeProtection, reachedVideoLimit);
  await press('Video');

  await press('iOS counted wrongly?');
  await press('Lift for today');

  expect(screenTime.isShielded('app:YouTube')).toBe(false);
});

test('a name that changes while the picker is open is kept', async () => {
  const { screenTime } = await renderRules(activeProtection, eveningBlock);
  let closePicker;
  jest.spyOn(screenTime, 'pickSelection').mockReturnValue(new Promise(resolve => (closePicker = resolve)));
  await press('Evening');
  await press('2 apps');

  await enterText('Name', 'Night');
  await applyChange(() => closePicker(createSelection('app:X')));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night');
});

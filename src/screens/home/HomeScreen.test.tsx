import { screen } from '@testing-library/react-native';
import { emptyLauncher, onboarded } from '../../../dev/scenarios/launcher';
import {
  activeProtection,
  eveningBlock,
  expiredPlan,
  lateEvening,
  reachedVideoLimit,
  revokedPermission,
  runningBorrow,
  runningFocus,
} from '../../../dev/scenarios/protection';
import { listRenderedText } from '../../../test/listRenderedText';
import { advanceClock, applyChange, press, renderApp, returnToApp } from '../../../test/renderApp';
import { PRESETS } from '../../constants/launcher';
import { CATALOG_APPS, createCatalogDraft } from '../../domain/launcher/catalog';
import { setUpLauncher } from '../../store/launcher/designCommands';

test('a launcher row opens its app', async () => {
  const services = await renderApp();

  await press('Maps');

  expect(services.launcher.getOpenedUrls()).toEqual(['maps://']);
});

test.each([
  ['quietline-focus', 'Start Focus'],
  ['quietline-borrow', 'Borrow needs the plan'],
])('the widget row of %s opens its screen', async (appId, expectedText) => {
  const drafts = CATALOG_APPS.filter(app => app.id === appId).map(createCatalogDraft);
  const setUpEntry = store => store.dispatch(setUpLauncher(drafts, PRESETS.Ink));
  const { launcher } = await renderApp({ scenarios: [onboarded, setUpEntry] });

  await applyChange(() => launcher.tapWidgetRow(launcher.getLauncherFile().entries[0].id));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the empty launcher opens the editor', async () => {
  await renderApp({ scenarios: [onboarded, emptyLauncher] });

  await press('Add apps in the app');

  expect(screen.getByRole('button', { name: 'Add app' })).toBeOnTheScreen();
});

test('the link of an empty widget opens the editor', async () => {
  const services = await renderApp({ scenarios: [onboarded, emptyLauncher] });

  await applyChange(() => services.systemLinks.openAppWithUrl('quietline://editor'));

  expect(screen.getByRole('button', { name: 'Add app' })).toBeOnTheScreen();
});

test.each([
  ['No rules yet', []],
  ['Blocking off: it needs the plan', [eveningBlock]],
  ['Blocking off since 19 Jan: the plan ended', [expiredPlan, eveningBlock]],
  ['Blocking off since 12:00: Screen Time is off', [activeProtection, eveningBlock, revokedPermission]],
  ['Next: Evening, 22:00', [activeProtection, eveningBlock]],
  ['Evening until 06:00', [activeProtection, eveningBlock, lateEvening]],
  ['Video: today’s limit reached', [activeProtection, reachedVideoLimit]],
  ['Focus until 12:25', [runningFocus]],
  ['Borrowing until 23:05', [activeProtection, eveningBlock, lateEvening, runningBorrow]],
])('the status line reads "%s"', async (expectedText, scenarios) => {
  await renderApp({ scenarios: [onboarded, ...scenarios] });

  expect(screen.getByRole('button', { name: expectedText })).toBeOnTheScreen();
});

test('the status line leads to the remedy', async () => {
  await renderApp({ scenarios: [onboarded, eveningBlock] });

  await press('Blocking off: it needs the plan');

  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
});

test('the status line follows the clock', async () => {
  const services = await renderApp({ scenarios: [onboarded, activeProtection, eveningBlock] });

  await advanceClock(services, 10 * 60);

  expect(screen.getByText('Evening until 06:00')).toBeOnTheScreen();
});

test('renders nothing while idle', async () => {
  const services = await renderApp({ scenarios: [onboarded, activeProtection, eveningBlock] });

  expect(await listRenderedText(() => advanceClock(services, 5))).toEqual([]);
});

test('renders nothing on a return that finds no change', async () => {
  const services = await renderApp({ scenarios: [onboarded, activeProtection, eveningBlock] });

  expect(await listRenderedText(() => returnToApp(services))).toEqual([]);
});

import { screen } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import { instagramEntry, onboarded } from '../../../dev/scenarios/launcher';
import { activePlan, deniedPermission } from '../../../dev/scenarios/protection';
import { readWidgetAction, tapWidgetRow } from '../../../test/launcher/launcherScreen';
import { findWidgetEntry } from '../../../test/launcher/widgetContent';
import {
  advanceClock,
  applyChange,
  closeApp,
  openApp,
  press,
  renderApp,
  restartApp,
  returnToApp,
  setSlider,
} from '../../../test/renderApp';
import { setOpenMode, setPlatformLaunchDelay } from '../../store/social/commands';

async function addPause(label: string, seconds: number) {
  await press('Apps');
  await press(`Options for ${label}`);
  await press('Pause before opening', 'switch');
  await setSlider('Pause length', seconds);
}

test('Acceptance check 4: with Screen Time denied, the widget opens a catalogue app', async () => {
  const services = await renderApp({ scenarios: [onboarded, deniedPermission] });
  await closeApp(services);

  await tapWidgetRow(services, 'Maps');

  expect(await services.screenTime.getAuthStatus()).not.toBe('approved');
  expect(services.launcher.getOpenedUrls()).toEqual(['maps://']);
});

test('opens the Connection guide after a tap that failed while the app was closed', async () => {
  const services = await renderApp();
  await closeApp(services);
  services.launcher.setUnavailableUrls(['maps://']);

  services.launcher.tapWidgetRow(findWidgetEntry(services.launcher.getLauncherFile(), 'Maps').id);
  await openApp(services);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(readWidgetAction(services, 'Maps')).toMatchObject({ route: { name: 'ConnectionGuide' } });
});

test('explains a tap on an entry that no longer exists', async () => {
  const services = await renderApp();

  await applyChange(() => services.launcher.tapWidgetRow('deleted-entry'));

  expect(screen.getByText('That app is no longer in your launcher.')).toBeOnTheScreen();
});

test('opens an entry that is missing from a damaged launcher.json, and restores the file', async () => {
  const services = await renderApp();
  const { id } = findWidgetEntry(services.launcher.getLauncherFile(), 'Maps');
  await closeApp(services);
  await services.launcher.saveLauncherFile({ version: 1, entries: [], designs: [] });

  services.launcher.tapWidgetRow(id);
  await openApp(services);

  expect(services.launcher.getOpenedUrls()).toEqual(['maps://']);
  expect(readWidgetAction(services, 'Maps')).toMatchObject({ url: 'maps://' });
});

test('opens the Connection guide when the native call for a row on Home is rejected', async () => {
  const services = await renderApp();
  services.launcher.rejectNextCall('openUrl');

  await press('Maps');

  expect(screen.getByText('Maps needs setup')).toBeOnTheScreen();
});

describe('an entry with a pause', () => {
  test('opens only after the countdown, and leaves other entries to Swift', async () => {
    const services = await renderApp();
    await addPause('Maps', 6);
    await restartApp(services);

    await tapWidgetRow(services, 'Maps');
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    await advanceClock(services, 0.1);
    await press('Continue');

    expect(services.launcher.getOpenedUrls()).toEqual(['maps://']);
    expect(readWidgetAction(services, 'Music').type).toBe('openUrl');
  });

  test('opens nothing after "Not now"', async () => {
    const services = await renderApp();
    await addPause('Maps', 6);
    await restartApp(services);

    await tapWidgetRow(services, 'Maps');
    await press('Not now');

    expect(services.launcher.getOpenedUrls()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Style' })).toBeOnTheScreen();
  });

  test('runs once, for the longer time, when its website has a pause too', async () => {
    const pausedWebsite: Scenario = async store => {
      await store.dispatch(setOpenMode('instagram', 'inApp'));
      await store.dispatch(setPlatformLaunchDelay('instagram', 30));
    };
    const services = await renderApp({ scenarios: [onboarded, activePlan, instagramEntry, pausedWebsite] });
    await addPause('Instagram', 3);
    await restartApp(services);

    await tapWidgetRow(services, 'Instagram');
    expect(screen.getByText('30')).toBeOnTheScreen();
    await advanceClock(services, 0.5);
    await press('Continue');

    expect(screen.getByRole('button', { name: 'Reload' })).toBeOnTheScreen();
  });
});

describe('a social entry', () => {
  test('asks how to open with the plan', async () => {
    const services = await renderApp({ scenarios: [onboarded, activePlan, instagramEntry] });

    await tapWidgetRow(services, 'Instagram');

    expect(screen.getByText('How should Instagram open?')).toBeOnTheScreen();
  });

  test('opens the native app once the plan has ended', async () => {
    const services = await renderApp({ scenarios: [onboarded, activePlan, instagramEntry] });

    services.plan.refund();
    await returnToApp(services);

    expect(readWidgetAction(services, 'Instagram')).toMatchObject({ url: 'instagram://' });
  });
});

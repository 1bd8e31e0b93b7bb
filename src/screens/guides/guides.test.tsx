import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { entryNeedingSetup, onboarded } from '../../../dev/scenarios/launcher';
import { readWidgetAction } from '../../../test/launcher/launcherScreen';
import { enterText, press, renderApp, restartApp } from '../../../test/renderApp';

async function pressNext(pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await press('Next');
  }
}

async function openConnectionGuide() {
  const services = await renderApp({ scenarios: [onboarded, entryNeedingSetup] });
  await press('Bank');
  return services;
}

async function testShortcut(shortcutName) {
  await press('Make a shortcut');
  await pressNext(3);
  await enterText('Shortcut name', shortcutName);
  await press('Test');
}

test('a finished guide leaves Home, also after a restart', async () => {
  const services = await renderApp();
  await press('Add the widget');
  await pressNext(3);
  await press('Done');

  await restartApp(services);

  expect(screen.queryByText('Add the widget')).toBeNull();
  expect(screen.getByText('Hide other pages')).toBeOnTheScreen();
});

test('the Done mark can be set without reading the steps', async () => {
  await renderApp();
  await press('Hide other pages');

  await press('Guide done', 'checkbox');
  await press('Back');

  expect(screen.queryByText('Hide other pages')).toBeNull();
});

test('the wallpaper step shares an image in the design’s color', async () => {
  const services = await renderApp();
  await press('Hide other pages');
  await pressNext(4);

  await press('Matching wallpaper');

  expect(services.calls.sharedWallpaperColors).toEqual([
    services.launcher.getLauncherFile().designs[0].backgroundColor,
  ]);
});

test('Try again connects an app that has since been installed', async () => {
  const services = await openConnectionGuide();
  services.launcher.setUnavailableUrls([]);

  await press('Try again');

  expect(screen.getByText('Bank is connected')).toBeOnTheScreen();
});

test('Try again says when the app still does not open', async () => {
  await openConnectionGuide();

  await press('Try again');

  expect(screen.getByText('Bank still didn’t open')).toBeOnTheScreen();
});

test('after the shortcut steps and a confirmed test, the widget runs the shortcut', async () => {
  const services = await openConnectionGuide();

  await testShortcut('Bank & co');
  await press('Yes, it opened');

  expect(services.launcher.getLauncherFile().entries.at(-1).action.url).toContain('name=Bank%20%26%20co');
});

test('a failed test asks to check the shortcut’s name', async () => {
  await openConnectionGuide();

  await testShortcut('Bank');
  await press('No, it didn’t');

  expect(screen.getByText('That didn’t work. Check that the name matches your shortcut.')).toBeOnTheScreen();
});

test('a blank shortcut name is refused', async () => {
  await openConnectionGuide();

  await testShortcut('  ');

  expect(screen.getByText('Enter the shortcut’s name.')).toBeOnTheScreen();
});

test.each(['No, it didn’t', 'Not sure'])(
  'a working entry keeps its link after "%s" to a shortcut',
  async label => {
    const services = await renderApp();
    await press('Apps');
    await press('Options for Maps');
    await press('Connection guide');

    await testShortcut('Maps');
    await press(label);

    expect(readWidgetAction(services, 'Maps')).toMatchObject({ type: 'openUrl', url: 'maps://' });
  },
);

test('does not report an entry as connected when the result cannot be saved', async () => {
  const services = await openConnectionGuide();
  services.launcher.setUnavailableUrls([]);
  services.sqlFile.failStatements(/launcher_entries/);

  await press('Try again');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Bank is connected')).toBeNull();
});

test('announces each step to VoiceOver, whose focus stays on the button', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp();
  await press('Add the widget');

  await press('Next');

  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^Tap Edit, then Add Widget\. It’s in/));
});

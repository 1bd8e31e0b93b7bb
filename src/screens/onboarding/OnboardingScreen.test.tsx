import { screen, within } from '@testing-library/react-native';
import { getPreviewLabels, readWidgetDesign, readWidgetLabels } from '../../../test/launcher/launcherScreen';
import { enterText, press, renderApp, restartApp } from '../../../test/renderApp';

async function startWithApps(...names: string[]) {
  const services = await renderApp({ scenarios: [] });
  for (const name of names) {
    await press(name, 'checkbox');
  }
  return services;
}

test('Acceptance check 1: onboarding with 3 apps shows the 3 labels in order', async () => {
  const services = await startWithApps('Maps', 'Phone', 'Camera');

  await press('Continue with 3 apps');
  await press('Continue');
  while (screen.queryByRole('button', { name: 'Next' })) {
    await press('Next');
  }
  await press('Finish');
  await restartApp(services);

  expect(getPreviewLabels()).toEqual(['Maps', 'Phone', 'Camera']);
  expect(readWidgetLabels(services)).toEqual({ Everyday: ['Maps', 'Phone', 'Camera'] });
  expect(await services.screenTime.getAuthStatus()).toBe('notDetermined');
});

test('cannot continue after the only app is removed', async () => {
  await startWithApps('Maps');

  await press('Remove Maps');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('draws six presets with the chosen apps', async () => {
  await startWithApps('Maps');

  await press('Continue with 1 app');

  expect(screen.getAllByRole('radio').filter(preset => within(preset).queryByText('Maps'))).toHaveLength(6);
});

test('resumes with the same step, apps and preset after a restart', async () => {
  const services = await startWithApps('Phone');
  await press('Continue with 1 app');
  await press('Paper', 'radio');

  await restartApp(services);
  await press('Continue');

  expect(readWidgetLabels(services)).toEqual({ Everyday: ['Phone'] });
  expect(readWidgetDesign(services, 'Everyday')).toMatchObject({ backgroundColor: '#f3ebdd' });
});

test('replaces the launcher when the user goes back and changes the apps', async () => {
  const services = await startWithApps('Phone');
  await press('Continue with 1 app');
  await press('Continue');

  await press('Back');
  await press('Back');
  await press('Maps', 'checkbox');
  await press('Continue with 2 apps');
  await press('Continue');

  expect(readWidgetLabels(services)).toEqual({ Everyday: ['Phone', 'Maps'] });
});

test('offers a custom link when no app matches', async () => {
  await startWithApps();

  await enterText('Search apps', 'My Bank');
  await press('Add a custom link');
  await enterText('Link', 'mybank');
  await press('Add to launcher');

  expect(screen.getByRole('button', { name: 'Remove My Bank' })).toBeOnTheScreen();
});

test('stays on the presets when the launcher cannot be saved', async () => {
  const services = await startWithApps('Phone');
  await press('Continue with 1 app');
  services.sqlFile.failStatements(/INSERT INTO designs/);

  await press('Continue');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Choose a look')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import { entryNeedingSetup, fullLauncher, onboarded, severalDesigns } from '../../../dev/scenarios/launcher';
import { getPreviewLabels, INITIAL_LABELS, readWidgetLabels } from '../../../test/launcher/launcherScreen';
import { enterText, press, renderApp, restartApp } from '../../../test/renderApp';

async function openMenu(designName: string, ...scenarios: Scenario[]) {
  const services = await renderApp({ scenarios: [onboarded, ...scenarios] });
  await press('Designs');
  await press(`Options for ${designName}`);
  return services;
}

test('duplicates a design under a numbered name', async () => {
  const services = await openMenu('Everyday');

  await press('Duplicate');

  expect(readWidgetLabels(services)).toEqual({ Everyday: INITIAL_LABELS, 'Everyday 2': INITIAL_LABELS });
});

test('renames a design', async () => {
  const services = await openMenu('Everyday');

  await press('Rename');
  await enterText('Design name', ' Calm ');
  await press('Save name');

  expect(readWidgetLabels(services)).toEqual({ Calm: INITIAL_LABELS });
});

test('shows the chosen design on Home after a restart', async () => {
  const services = await openMenu('Work', severalDesigns);

  await press('Show on Home');
  await restartApp(services);

  expect(getPreviewLabels()).toEqual(['Phone', 'Messages', 'Maps']);
});

test('deletes a design together with the entries that only it shows', async () => {
  const services = await openMenu('Everyday', severalDesigns, entryNeedingSetup);

  await press('Delete');
  await press('Delete design');
  await restartApp(services);

  expect(Object.keys(readWidgetLabels(services))).toEqual(['Work', 'Weekend']);
  expect(services.launcher.getLauncherFile()?.entries.map(entry => entry.label)).toEqual(INITIAL_LABELS);
  expect(getPreviewLabels()).toEqual(['Phone', 'Messages', 'Maps']);
});

test('does not offer to delete the last design', async () => {
  await openMenu('Everyday');

  expect(screen.getByText('Your only design can’t be deleted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('refuses a 31st design with a message', async () => {
  const services = await openMenu('Everyday', fullLauncher);

  await press('Duplicate');

  expect(screen.getByText(/up to 30 designs/)).toBeOnTheScreen();
  expect(services.launcher.getLauncherFile()?.designs).toHaveLength(30);
});

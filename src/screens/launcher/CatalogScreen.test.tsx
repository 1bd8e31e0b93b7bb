import { screen } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import {
  fullLauncher,
  longestLauncherNames,
  onboarded,
  severalDesigns,
} from '../../../dev/scenarios/launcher';
import { INITIAL_LABELS, readWidgetAction, readWidgetLabels } from '../../../test/launcher/launcherScreen';
import { enterText, press, renderApp, restartApp } from '../../../test/renderApp';

async function openCatalog(...scenarios: Scenario[]) {
  const services = await renderApp({ scenarios: [onboarded, ...scenarios] });
  await press('Apps');
  await press('Add app');
  return services;
}

async function toggleApp(name: string) {
  await enterText('Search apps', name);
  await press(name, 'checkbox');
}

test('adds a found app at the end', async () => {
  const services = await openCatalog();

  await enterText('Search apps', 'whats app');
  await press('WhatsApp', 'checkbox');

  expect(readWidgetLabels(services).Everyday).toEqual([...INITIAL_LABELS, 'WhatsApp']);
});

test('removes an app that is unticked', async () => {
  const services = await openCatalog();

  await press('Phone', 'checkbox');

  expect(readWidgetLabels(services).Everyday).toEqual(INITIAL_LABELS.slice(1));
});

test('shares the renamed entry of another design instead of adding a second one', async () => {
  const services = await renderApp({ scenarios: [onboarded, severalDesigns, longestLauncherNames] });
  await press('Apps');
  await press('Work', 'radio');
  await press('Add app');

  await toggleApp('Notes');

  expect(readWidgetLabels(services).Work?.at(-1)).toBe('Wednesday Morning Commute Maps');
  expect(services.launcher.getLauncherFile()?.entries).toHaveLength(INITIAL_LABELS.length);
});

test('says that an app needs a shortcut before it is picked', async () => {
  await openCatalog();

  await enterText('Search apps', 'facetime');

  expect(screen.getByRole('checkbox', { name: 'FaceTime' })).toHaveTextContent(/Needs a one-minute shortcut/);
});

test('shows what a custom link will open, and stores that', async () => {
  const services = await openCatalog();
  await press('Custom link');
  await enterText('Name', 'Songs');

  await enterText('Link', ' Spotify: ');
  expect(screen.getByText('Opens spotify://')).toBeOnTheScreen();
  await press('Add to launcher');

  expect(readWidgetAction(services, 'Songs')).toMatchObject({ url: 'spotify://' });
});

test('refuses a file link with a reason', async () => {
  const services = await openCatalog();
  await press('Custom link');
  await enterText('Name', 'File');

  await enterText('Link', 'file:///notes.txt');
  await press('Add to launcher');

  expect(screen.getByText(/runs code or reads files/)).toBeOnTheScreen();
  expect(readWidgetLabels(services).Everyday).toEqual(INITIAL_LABELS);
});

test('adds a shortcut by its name', async () => {
  const services = await openCatalog();

  await press('Shortcut');
  await enterText('Name', 'Lights');
  await enterText('Shortcut name', ' Lights & blinds ');
  await press('Add to launcher');

  expect(readWidgetAction(services, 'Lights')).toMatchObject({
    url: 'shortcuts://run-shortcut?name=Lights%20%26%20blinds',
  });
});

test('refuses a 101st entry with a message', async () => {
  const services = await openCatalog(fullLauncher);

  await toggleApp('Netflix');

  expect(screen.getByText(/holds up to 100 apps/)).toBeOnTheScreen();
  expect(readWidgetLabels(services).Everyday).toHaveLength(100);
});

test('sets up two designs with different apps', async () => {
  const services = await renderApp();
  await press('Designs');
  await press('New design');
  await press('Apps in this design');
  for (const label of INITIAL_LABELS.slice(1)) {
    await press(label, 'checkbox');
  }
  await press('Done');
  await press('Save');
  await enterText('Design name', 'Work');
  await press('Save design');

  await press('Options for Work');
  await press('Edit apps');
  await press('Add app');
  await toggleApp('Slack');
  await restartApp(services);

  expect(readWidgetLabels(services)).toEqual({ Everyday: INITIAL_LABELS, Work: ['Phone', 'Slack'] });
});

test('carries a link pasted into the search field into the link field', async () => {
  await openCatalog();
  await enterText('Search apps', ' example.com/path ');

  await press('Add a custom link');

  expect(screen.getByText('Opens https://example.com/path')).toBeOnTheScreen();
});

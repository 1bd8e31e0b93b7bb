import { fireEvent, screen, within } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import { fullLauncher, onboarded } from '../../../dev/scenarios/launcher';
import {
  getPreviewLabels,
  INITIAL_LABELS,
  readWidgetDesign,
  readWidgetLabels,
} from '../../../test/launcher/launcherScreen';
import { listRenderedText } from '../../../test/listRenderedText';
import {
  applyChange,
  dragSlider,
  enterText,
  press,
  renderApp,
  restartApp,
  setSlider,
} from '../../../test/renderApp';

async function openEditor(...scenarios: Scenario[]) {
  const services = await renderApp({ scenarios: [onboarded, ...scenarios] });
  await press('Style');
  return services;
}

async function enterColors(textColor: string, backgroundColor: string) {
  await press('Custom colours');
  await enterText(/^Text colour$/, textColor);
  await enterText(/^Background colour$/, backgroundColor);
  await press('Use these colours');
}

test('Acceptance check 3: size 24, centred, white on black, saved as "Night", reaches the widget', async () => {
  const services = await openEditor();
  await press('Paper', 'radio');

  await setSlider('Size', 24);
  await press('Centre', 'radio');
  await enterColors('white', '000');
  await press('Save as new');
  await enterText('Design name', 'Night');
  await press('Save design');
  await restartApp(services);

  expect(Object.keys(readWidgetLabels(services))).toEqual(['Everyday', 'Night']);
  expect(readWidgetDesign(services, 'Night')).toMatchObject({
    alignment: 'center',
    textColor: '#ffffff',
    backgroundColor: '#000000',
    layouts: { large: { fontSize: 24 } },
  });
});

test('Return pressed twice saves one new design', async () => {
  const services = await openEditor();
  await press('Save as new');
  const field = screen.getByLabelText('Design name');

  fireEvent(field, 'submitEditing');
  await applyChange(() => fireEvent(field, 'submitEditing'));

  expect(Object.keys(readWidgetLabels(services))).toEqual(['Everyday', 'Everyday 2']);
});

test('a new design can be submitted again after a failed save', async () => {
  const services = await openEditor();
  await press('Save as new');
  services.sqlFile.failStatements(/INSERT INTO designs/);
  await press('Save design');
  services.sqlFile.failStatements(null);

  await press('Save design');

  expect(Object.keys(readWidgetLabels(services))).toEqual(['Everyday', 'Everyday 2']);
});

test('saves a new name and font to the same design', async () => {
  const services = await openEditor();

  await press('Newsreader', 'radio');
  await press('Name');
  await enterText('Design name', 'Books');
  await press('Use this name');
  await press('Save');

  expect(services.launcher.getLauncherFile()?.designs).toMatchObject([
    { name: 'Books', font: { postScriptName: 'Newsreader-Regular' } },
  ]);
});

test('renders only the preview and the value during a slider drag', async () => {
  await openEditor();

  const renderedText = await listRenderedText(() => dragSlider('Size', 14));

  expect(renderedText).toEqual([
    ...INITIAL_LABELS,
    'Everything fits',
    'Small',
    'Medium',
    'Large',
    'Size',
    '14',
    ' pt',
  ]);
});

test('previews the dragged size before the drag ends', async () => {
  await openEditor();

  await dragSlider('Size', 14);

  expect(within(screen.getByTestId('widget-preview')).getByText('Phone')).toHaveStyle({
    fontSize: 14 * (200 / 354),
  });
});

test('says how many rows do not fit', async () => {
  await openEditor(fullLauncher);

  await press('Small', 'radio');

  expect(screen.getByText('91 apps don’t fit at this size')).toBeOnTheScreen();
});

test('warns about unreadable contrast', async () => {
  await openEditor();

  await enterColors('#222', 'black');

  expect(screen.getByText('These colours are hard to read together.')).toBeOnTheScreen();
});

test('refuses text that is not a color', async () => {
  await openEditor();

  await enterColors('whit', 'black');

  expect(screen.getByText('Enter a colour such as #1a1a1a or white.')).toBeOnTheScreen();
});

test('shows the date line after a restart', async () => {
  const services = await openEditor();

  await press('Show the date', 'switch');
  await press('Save');
  await restartApp(services);

  expect(getPreviewLabels()).toEqual(['Wednesday 20 January', ...INITIAL_LABELS]);
  expect(readWidgetDesign(services, 'Everyday')?.layouts.medium.dateLine).not.toBeNull();
});

test('shares a wallpaper in the background color', async () => {
  const services = await openEditor();

  await press('Paper', 'radio');
  await press('Matching wallpaper');

  expect(services.calls.sharedWallpaperColors).toEqual(['#f3ebdd']);
});

test('asks before discarding changes', async () => {
  const services = await openEditor();
  await press('Paper', 'radio');

  await press('Back');
  await press('Discard');

  expect(screen.getByRole('button', { name: 'Style' })).toBeOnTheScreen();
  expect(readWidgetDesign(services, 'Everyday')?.backgroundColor).toBe('#000000');
});

test('keeps the draft when the save fails', async () => {
  const services = await openEditor();
  await press('Paper', 'radio');
  services.sqlFile.failStatements(/INSERT INTO design_entries/);

  await press('Save');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Paper' })).toBeChecked();
  expect(readWidgetLabels(services).Everyday).toEqual(INITIAL_LABELS);
});

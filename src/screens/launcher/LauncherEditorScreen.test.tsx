import { fireEvent, screen } from '@testing-library/react-native';
import type { Scenario } from '../../../dev/Scenario';
import { emptyLauncher, entryNeedingSetup, onboarded, severalDesigns } from '../../../dev/scenarios/launcher';
import { getPreviewLabels, INITIAL_LABELS, readWidgetLabels } from '../../../test/launcher/launcherScreen';
import { applyChange, enterText, press, renderApp, restartApp } from '../../../test/renderApp';

async function openEditor(...scenarios: Scenario[]) {
  const services = await renderApp({ scenarios: [onboarded, ...scenarios] });
  await press('Apps');
  return services;
}

async function renameEntry(label: string, newLabel: string) {
  await press(`Rename ${label}`);
  await enterText(`Name of ${label}`, newLabel);
  await applyChange(() => fireEvent(screen.getByLabelText(`Name of ${label}`), 'submitEditing'));
}

async function removeEntry(label: string) {
  await press(`Options for ${label}`);
  await press('Remove');
}

function moveEntry(label: string, actionName: 'moveUp' | 'moveDown') {
  const row = screen.getByRole('button', { name: `Rename ${label}` });
  return applyChange(() => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Jest has no layout, so this sends the event that ends a drag. The end-to-end test performs a real one. */
function dropRow(fromIndex: number, toIndex: number) {
  const grid = screen.UNSAFE_getByProps({ overDrag: 'vertical' });
  return applyChange(() => fireEvent(grid, 'dragEnd', { fromIndex, toIndex }));
}

test('Acceptance check 2: entry 2 renamed to "Maps" and dragged to the top comes first', async () => {
  const services = await openEditor();
  await removeEntry('Maps');
  await removeEntry('Notes');

  await renameEntry('Messages', 'Maps');
  await dropRow(1, 0);
  await restartApp(services);

  expect(getPreviewLabels()).toEqual(['Maps', 'Phone', 'Music']);
  expect(readWidgetLabels(services)).toEqual({ Everyday: ['Maps', 'Phone', 'Music'] });
});

describe('reordering', () => {
  test('works through VoiceOver actions and stops at the ends', async () => {
    const services = await openEditor();

    await moveEntry('Phone', 'moveUp');
    await moveEntry('Maps', 'moveDown');

    expect(readWidgetLabels(services).Everyday).toEqual(['Phone', 'Messages', 'Music', 'Maps', 'Notes']);
  });

  test('leaves the entries that the design does not show in their positions', async () => {
    const services = await openEditor(severalDesigns);
    await press('Weekend', 'radio');

    await moveEntry('Music', 'moveUp');

    expect(readWidgetLabels(services).Everyday).toEqual(['Phone', 'Messages', 'Music', 'Maps', 'Notes']);
  });
});

describe('renaming', () => {
  test('replaces half of an emoji, which Swift could not decode', async () => {
    const services = await openEditor();
    await press('Rename Maps');
    await enterText('Name of Maps', 'Maps \ud83d');

    await press('Done');

    expect(readWidgetLabels(services).Everyday).toContain('Maps \ufffd');
  });

  test('counts an emoji as one character', async () => {
    const services = await openEditor();

    await renameEntry('Phone', ` ${'👨‍👩‍👧'.repeat(30)} `);

    expect(readWidgetLabels(services).Everyday?.[0]).toBe('👨‍👩‍👧'.repeat(30));
  });

  test.each([
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
    ['  ', 'Enter a name.'],
  ])('refuses "%s"', async (label, message) => {
    const services = await openEditor();

    await renameEntry('Phone', label);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readWidgetLabels(services).Everyday).toEqual(INITIAL_LABELS);
  });

  test('saves the typed name when the user leaves the screen', async () => {
    await openEditor();
    await press('Rename Phone');
    await enterText('Name of Phone', 'Calls');

    await press('Done');

    expect(getPreviewLabels()[0]).toBe('Calls');
  });

  test('keeps the typed name when the save fails', async () => {
    const services = await openEditor();
    services.sqlFile.failStatements(/INSERT INTO launcher_entries/);

    await renameEntry('Phone', 'Calls');

    expect(screen.getByDisplayValue('Calls')).toBeOnTheScreen();
    expect(readWidgetLabels(services).Everyday).toEqual(INITIAL_LABELS);
  });
});

describe('removing', () => {
  test('is undone in the same position', async () => {
    const services = await openEditor();
    await removeEntry('Messages');

    await press('Undo');
    await restartApp(services);

    expect(getPreviewLabels()).toEqual(INITIAL_LABELS);
  });

  test('keeps the entry in other designs', async () => {
    const services = await openEditor(severalDesigns);

    await removeEntry('Phone');

    expect(readWidgetLabels(services).Everyday).not.toContain('Phone');
    expect(readWidgetLabels(services).Work).toContain('Phone');
  });
});

describe('Test', () => {
  test('marks an entry that fails to open', async () => {
    const services = await openEditor();
    services.launcher.setUnavailableUrls(['maps://']);

    await press('Test Maps');

    expect(screen.getByRole('button', { name: 'Maps needs setup' })).toBeOnTheScreen();
  });

  test('clears the mark when the entry opens again', async () => {
    const services = await openEditor(entryNeedingSetup);
    services.launcher.setUnavailableUrls([]);

    await press('Options for Bank');
    await press(/^Test$/);

    expect(screen.getByRole('button', { name: 'Test Bank' })).toBeOnTheScreen();
  });

  test.each([
    ['Yes, it opened', 'Test Phone'],
    ['No, it didn’t', 'Phone needs setup'],
  ])('asks after opening through Shortcuts, and stores "%s"', async (responseLabel, expectedButton) => {
    await openEditor();

    await press('Test Phone');
    expect(screen.getByText('Did Phone open?')).toBeOnTheScreen();
    await press(responseLabel);

    expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });
});

test('opens from the empty launcher', async () => {
  await renderApp({ scenarios: [onboarded, emptyLauncher] });

  await press('Add apps in the app');

  expect(screen.getByText('No apps yet')).toBeOnTheScreen();
});

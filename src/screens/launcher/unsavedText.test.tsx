import { screen } from '@testing-library/react-native';
import { INITIAL_LABELS, readWidgetLabels } from '../../../test/launcher/launcherScreen';
import { enterText, press, renderApp } from '../../../test/renderApp';

describe.each([
  { fieldLabel: 'Link', buttonLabels: ['Apps', 'Add app', 'Custom link'] },
  { fieldLabel: 'Design name', buttonLabels: ['Style', 'Save as new'] },
  { fieldLabel: 'Text colour', buttonLabels: ['Style', 'Custom colours'] },
])('dismissing the sheet with the field "$fieldLabel"', ({ fieldLabel, buttonLabels }) => {
  const field = new RegExp(`^${fieldLabel}$`);

  beforeEach(async () => {
    await renderApp();
    for (const buttonLabel of buttonLabels) {
      await press(buttonLabel);
    }
  });

  test('closes it at once without an edit', async () => {
    await press('Dismiss');

    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
  });

  test('keeps the typed text after "Keep editing"', async () => {
    await enterText(field, 'plum');

    await press('Dismiss');
    await press('Keep editing');

    expect(screen.getByLabelText(field)).toHaveDisplayValue('plum');
  });

  test('drops the typed text after "Discard"', async () => {
    await enterText(field, 'plum');

    await press('Dismiss');
    await press('Discard');
    await press(buttonLabels.at(-1));

    expect(screen.getByLabelText(field)).not.toHaveDisplayValue('plum');
  });
});

test('leaving the editor asks before discarding a label that is too long to save', async () => {
  const services = await renderApp();
  await press('Apps');
  await press('Rename Maps');
  await enterText('Name of Maps', 'a'.repeat(31));

  await press('Done');
  await press('Discard');

  expect(screen.getByRole('button', { name: 'Style' })).toBeOnTheScreen();
  expect(readWidgetLabels(services).Everyday).toEqual(INITIAL_LABELS);
});

import { test } from '../../test/e2e/fixtures';
import { capture } from './capture';

test('onboarding', async ({ app }) => {
  await app.open({ scenarios: [] });
  await app.getByRole('checkbox', 'Phone').waitFor();
  await capture(app, 'onboarding-apps-empty');
  for (const name of ['Phone', 'Messages', 'Maps', 'Notes']) {
    await app.press(name, 'checkbox');
  }
  await app.getByText('Essentials').scrollIntoViewIfNeeded();
  await capture(app, 'onboarding-apps');
  await app.press('Continue with 4 apps');
  await app.press('Paper', 'radio');
  await capture(app, 'onboarding-presets');
  await app.press('Continue');
  await app.getByRole('button', 'Later').waitFor();
  await capture(app, 'onboarding-guide');
});

test('catalogue', async ({ app }) => {
  await app.open();
  await app.press('Apps');
  await app.press('Add app');
  await capture(app, 'catalog');
  await app.enterText('Search apps', 'pass');
  await capture(app, 'catalog-search');
  await app.enterText('Search apps', 'My Bank');
  await capture(app, 'catalog-no-match');
  await app.press('Add a custom link');
  await app.enterText('Link', 'example.com/accounts');
  await capture(app, 'catalog-link');
  await app.enterText('Link', 'file:///notes.txt');
  await app.press('Add to launcher');
  await capture(app, 'catalog-link-refused');
  await app.getByRole('button', 'Dismiss').click({ position: { x: 10, y: 10 } });
  await capture(app, 'catalog-link-discard');
  await app.press('Discard');
  await app.press('Add a shortcut');
  await capture(app, 'catalog-shortcut');
});

test('launcher editor', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'entryNeedingSetup'] });
  await app.press('Apps');
  await capture(app, 'launcher-editor');
  await app.press('Test Phone');
  await capture(app, 'launcher-test-question');
  await app.press('Yes, it opened');
  await app.press('Options for Notes');
  await app.press('Remove');
  await capture(app, 'launcher-removed');
  await app.press('Undo');
  await app.press('Options for Music');
  await app.press('Pause before opening', 'switch');
  await capture(app, 'launcher-entry-options');
  await app.getByRole('button', 'Dismiss').click({ position: { x: 10, y: 10 } });
  await app.press('Rename Messages');
  await app.enterText('Name of Messages', 'Messages from my family and friends');
  await capture(app, 'launcher-rename-error');
  await app.press('Done');
  await app.press('Discard');
  await app.press('Music');
  await capture(app, 'launcher-pause');
});

test('empty launcher', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'emptyLauncher'] });
  await app.press('Add apps in the app');
  await capture(app, 'launcher-editor-empty');
  await app.press('Done');
  await app.press('Style');
  await capture(app, 'design-editor-empty');
});

test('design editor', async ({ app }) => {
  await app.open();
  await app.press('Style');
  await capture(app, 'design-editor');
  await app.press('Paper', 'radio');
  await app.press('Newsreader', 'radio');
  await app.press('Centre', 'radio');
  await app.press('Medium', 'radio');
  await capture(app, 'design-editor-medium');
  await app.press('Show the date', 'switch');
  await app.press('Large', 'radio');
  await app.getByText(/Spacer widget/).scrollIntoViewIfNeeded();
  await capture(app, 'design-editor-options');
  await app.press('Apps in this design');
  await app.press('Music', 'checkbox');
  await capture(app, 'design-entries');
  await app.press('Done');
  await app.press('Custom colours');
  await app.enterText('Text colour', 'white');
  await capture(app, 'design-custom-colors');
  await app.press('Use these colours');
  await app.press('Save as new');
  await capture(app, 'design-save-as-new');
});

test('designs with the longest names', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'entryNeedingSetup', 'severalDesigns', 'longestLauncherNames'] });
  await app.press('Apps');
  await capture(app, 'launcher-editor-long-names');
  await app.press('Done');
  await app.press('Designs');
  await capture(app, 'designs');
  await app.press('Options for Work');
  await capture(app, 'designs-menu');
  await app.press('Delete');
  await capture(app, 'designs-delete');
});

test('full launcher', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'fullLauncher'] });
  await app.press('Apps');
  await capture(app, 'launcher-editor-full');
  await app.press('Done');
  await app.press('Style');
  await app.press('Small', 'radio');
  await capture(app, 'design-editor-overflow');
  await app.press('Back');
  await app.press('Designs');
  await app.press('New design');
  await capture(app, 'designs-limit');
});

import { test } from '../../test/e2e/fixtures';
import { capture } from './capture';

test('home', async ({ app }) => {
  await app.open();
  await app.getByRole('tab', 'Home').waitFor();
  await capture(app, 'home');
});

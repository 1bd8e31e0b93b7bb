import { test, type PreviewPage } from '../../test/e2e/fixtures';
import { capture } from './capture';

async function captureSteps(app: PreviewPage, name: string, stepCount: number): Promise<void> {
  for (let stepNumber = 1; stepNumber <= stepCount; stepNumber++) {
    await app.getByText(`Step ${stepNumber} of ${stepCount}`).waitFor();
    await capture(app, `${name}-${stepNumber}`);
    if (stepNumber < stepCount) {
      await app.press('Next');
    }
  }
}

test('widget guide', async ({ app }) => {
  await app.open();
  await app.press('Add the widget');
  await captureSteps(app, 'guide-widget', 4);
});

test('Home Screen guide', async ({ app }) => {
  await app.open();
  await app.press('Hide other pages');
  await captureSteps(app, 'guide-home-screen', 7);
});

test('connection guide', async ({ app }) => {
  await app.open({ scenarios: ['onboarded', 'entryNeedingSetup'] });
  await app.press('Connect 1 app');
  await capture(app, 'guide-connection-list');
  await app.press('Bank');
  await capture(app, 'guide-connection-problem');
  await app.press('Make a shortcut');
  await captureSteps(app, 'guide-connection-step', 4);
  await app.press('Test');
  await capture(app, 'guide-connection-question');
  await app.press('Yes, it opened');
  await capture(app, 'guide-connection-success');
  await app.press('Done');
  await capture(app, 'guide-connection-empty');
});

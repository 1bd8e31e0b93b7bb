import type { FakePlanOptions } from '../../dev/FakePlanService';
import type { PreviewPage } from './PreviewPage';

export async function openRules(app: PreviewPage, scenarios: string[] = []) {
  await app.open({ scenarios: ['onboarded', ...scenarios] });
  await app.press('Rules', 'tab');
}

export function setPickerResult(app: PreviewPage, applicationTokens: string[]) {
  return app.useServices(
    ({ screenTime }, tokens: string[]) =>
      screenTime.setNextPickerResult({ applicationTokens: tokens, categoryTokens: [] }),
    applicationTokens,
  );
}

export function setStoreOptions(app: PreviewPage, options: Partial<FakePlanOptions>) {
  return app.useServices(({ plan }, values: Partial<FakePlanOptions>) => plan.setOptions(values), options);
}

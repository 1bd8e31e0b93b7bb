import type { Services } from '../src/services/Services';
import { startApp, type AppStore } from '../src/store/startApp';
import type { FakePlatform } from '../test/fakes/createFakePlatform';

/** Sample data, created through the app's own commands. Tests and the preview share the files in `scenarios/`. */
export type Scenario = (store: AppStore, services: FakePlatform & Services) => Promise<void>;

/** Runs `scenarios` in order on a store without screens. The app must not be running. */
export async function runScenarios(services: FakePlatform & Services, scenarios: Scenario[]): Promise<void> {
  const app = await startApp(services, () => undefined);
  for (const scenario of scenarios) {
    await scenario(app.store, services);
  }
  await app.stop();
}

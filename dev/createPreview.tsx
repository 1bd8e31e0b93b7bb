/// <reference types="expo/types/metro-require" />
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { MINUTE_MS } from '../src/constants/time';
import { createPreviewServices, type PreviewServices } from './createPreviewServices';
import { runScenarios, type Scenario } from './Scenario';

const DEVICES = {
  standard: { width: 393, height: 852, insets: { top: 59, right: 0, bottom: 34, left: 0 } },
  small: { width: 375, height: 667, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
};

export type DeviceName = keyof typeof DEVICES;

/** Controls the simulated phone. The panel and the end-to-end tests use it. */
export interface Preview {
  services: PreviewServices;
  scenarioNames: string[];
  isAppOpen(): boolean;
  openApp(): void;
  /** Ends the app's process; iOS's side keeps running. */
  closeApp(): Promise<void>;
  /** Closes the app, runs the scenarios and opens it again. */
  loadScenarios(names: string[]): Promise<void>;
  advanceClock(minutes: number): void;
  setDisplay(deviceName: DeviceName, fontScale: number): void;
}

function loadScenarioModules(): Record<string, Scenario> {
  const modules = require.context('./scenarios', false, /\.ts$/);
  return Object.assign({}, ...modules.keys().map(modules));
}

export function createPreview(container: HTMLElement): Preview {
  const root = createRoot(container);
  const scenarios = loadScenarioModules();
  const previewServices = createPreviewServices();
  let device = DEVICES.standard;
  let isAppOpen = false;
  let databaseClosed = Promise.resolve();

  // The web build of SQLite allows one connection, so closeApp has to know when the app releases it.
  const services: PreviewServices = {
    ...previewServices,
    async openSqlDriver() {
      let markClosed = () => {};
      databaseClosed = new Promise(resolve => (markClosed = resolve));
      const driver = await previewServices.openSqlDriver();
      return { ...driver, close: () => driver.close().finally(markClosed) };
    },
  };

  function renderPhone(): void {
    const { width, height, insets } = device;
    Object.assign(container.style, { width: `${width}px`, height: `${height}px` });
    flushSync(() =>
      root.render(
        <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
          <SafeAreaInsetsContext value={insets}>
            {isAppOpen && <App services={services} />}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>,
      ),
    );
  }

  function openApp(): void {
    isAppOpen = true;
    renderPhone();
  }

  async function closeApp(): Promise<void> {
    isAppOpen = false;
    renderPhone();
    await databaseClosed;
    services.screenTime.restartProcess();
  }

  function getScenario(name: string): Scenario {
    const scenario = scenarios[name];
    if (!scenario) {
      throw new Error(`No file in dev/scenarios exports "${name}"`);
    }
    return scenario;
  }

  return {
    services,
    scenarioNames: Object.keys(scenarios),
    isAppOpen: () => isAppOpen,
    openApp,
    closeApp,
    async loadScenarios(names) {
      await closeApp();
      await runScenarios(services, names.map(getScenario));
      openApp();
    },
    advanceClock: minutes => services.clock.advance(minutes * MINUTE_MS),
    setDisplay(deviceName, fontScale) {
      device = DEVICES[deviceName];
      services.deviceInfo.setFontScale(fontScale);
      renderPhone();
    },
  };
}

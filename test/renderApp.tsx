import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { runScenarios, type Scenario } from '../dev/Scenario';
import { onboarded } from '../dev/scenarios/launcher';
import { App } from '../src/App';
import { MINUTE_MS, SECOND_MS } from '../src/constants/time';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { fakeViews } from './fakes/fakeViews';
import { flushTasks } from './flushTasks';

// Jest's ScrollView has no native tag, which Reanimated would warn about on every sortable list.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const IPHONE_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
};

interface RenderAppOptions {
  services?: FakeServices;
  /** Run before the app opens. The default finishes onboarding; an empty list is a fresh install. */
  scenarios?: Scenario[];
}

/** Runs `change`, then lets the commands, listeners and renders that follow from it finish. */
export async function applyChange(change: () => unknown = () => undefined): Promise<void> {
  await act(async () => {
    await change();
    await flushTasks();
  });
  // Effects run when the first act ends, and can start more work.
  await act(flushTasks);
}

export async function openApp(services: FakeServices): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={IPHONE_METRICS}>
      <App services={{ ...services, views: fakeViews }} />
    </SafeAreaProvider>,
  );
  await applyChange();
}

/** Ends the app's process. The database and everything that iOS keeps stay in `services`. */
export async function closeApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await flushTasks();
  services.screenTime.restartProcess();
}

export async function restartApp(services: FakeServices): Promise<void> {
  await closeApp(services);
  await openApp(services);
}

export async function renderApp({
  services = createFakeServices(),
  scenarios = [onboarded],
}: RenderAppOptions = {}): Promise<FakeServices> {
  if (scenarios.length > 0) {
    await runScenarios(services, scenarios);
  }
  await openApp(services);
  return services;
}

/** Lets `minutes` pass with the app in the foreground. Timers get one tick, not the whole span. */
export function advanceClock(services: FakeServices, minutes: number): Promise<void> {
  return applyChange(() => {
    services.clock.advance(minutes * MINUTE_MS);
    jest.advanceTimersByTime(SECOND_MS);
  });
}

export function returnToApp(services: FakeServices): Promise<void> {
  return applyChange(() => {
    services.appActivity.setIsActive(false);
    services.appActivity.setIsActive(true);
  });
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await applyChange();
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await applyChange();
}

async function fireSliderEvent(label: string, eventName: string, value: number): Promise<void> {
  const wrapper = await screen.findByLabelText(label);
  fireEvent(wrapper.findByType(Slider), eventName, value);
  await applyChange();
}

/** Moves the thumb without releasing it. */
export function dragSlider(label: string, value: number): Promise<void> {
  return fireSliderEvent(label, 'valueChange', value);
}

export async function setSlider(label: string, value: number): Promise<void> {
  await dragSlider(label, value);
  await fireSliderEvent(label, 'slidingComplete', value);
}

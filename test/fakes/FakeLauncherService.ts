import type { LauncherService } from '../../src/services/LauncherService';
import type { LauncherFile, LaunchResult, OpenUrlAction } from '../../src/types/launcherFile';
import { createEmitter } from './createEmitter';
import { createFailureInjector } from './createFailureInjector';
import { createStoredState, type FakeStorage } from './FakeStorage';

export interface FakeLauncherService extends LauncherService {
  /** What the widget would read. */
  getLauncherFile(): LauncherFile | null;
  getOpenedUrls(): string[];
  /** URLs with one of these prefixes fail to open, as they do when the app is not installed. */
  setUnavailableUrls(urlPrefixes: string[]): void;
  /** Does what the scene delegate does when the widget row of `entryId` is tapped. */
  tapWidgetRow(entryId: string): void;
  rejectNextCall(methodName: 'saveLauncherFile' | 'openUrl' | 'consumeLaunchResult', error?: Error): void;
}

export function createFakeLauncherService(storage: FakeStorage): FakeLauncherService {
  const state = createStoredState(storage, 'launcher', {
    file: null as LauncherFile | null,
    launchResult: null as LaunchResult | null,
    openedUrls: [] as string[],
    unavailableUrlPrefixes: [] as string[],
  });
  const launchResults = createEmitter();
  const { rejectNextCall, throwIfRequested } = createFailureInjector<string>();

  function openUrl({ url }: OpenUrlAction): boolean {
    const { unavailableUrlPrefixes, openedUrls } = state.get();
    if (unavailableUrlPrefixes.some(prefix => url.startsWith(prefix))) {
      return false;
    }
    state.update({ openedUrls: [...openedUrls, url] });
    return true;
  }

  function forwardLaunch(entryId: string): LaunchResult['status'] {
    const action = state.get().file?.entries.find(entry => entry.id === entryId)?.action;
    if (!action) {
      return 'unknownEntry';
    }
    if (action.type === 'openRoute') {
      return 'routeRequested';
    }
    return openUrl(action) ? 'opened' : 'failed';
  }

  return {
    async saveLauncherFile(file) {
      throwIfRequested('saveLauncherFile');
      state.update({ file: JSON.parse(JSON.stringify(file)) });
    },
    async openUrl(action) {
      throwIfRequested('openUrl');
      return openUrl(action);
    },
    async consumeLaunchResult() {
      throwIfRequested('consumeLaunchResult');
      const { launchResult } = state.get();
      state.update({ launchResult: null });
      return launchResult;
    },
    subscribeToLaunchResults: launchResults.subscribe,
    getLauncherFile: () => state.get().file,
    getOpenedUrls: () => state.get().openedUrls,
    setUnavailableUrls: unavailableUrlPrefixes => state.update({ unavailableUrlPrefixes }),
    tapWidgetRow(entryId) {
      state.update({ launchResult: { entryId, status: forwardLaunch(entryId) } });
      launchResults.emit();
    },
    rejectNextCall,
  };
}

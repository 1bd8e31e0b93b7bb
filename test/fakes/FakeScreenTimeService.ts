import { UNAUTHORIZED_ERROR_CODE, type ScreenTimeService } from '../../src/services/ScreenTimeService';
import type { MonitorEvent, ScreenTimeAuthStatus, Selection } from '../../src/types/screenTime';
import { createEmitter } from './createEmitter';
import { createFailureInjector } from './createFailureInjector';
import type { FakeClock } from './FakeClock';
import { createStoredState, type FakeStorage } from './FakeStorage';
import { createFakeActivityCenter } from './screenTime/createFakeActivityCenter';
import { createFakeMonitor } from './screenTime/createFakeMonitor';
import { DEFAULT_PICKER_SELECTION, isAppShielded } from './screenTime/fakeTokens';
import type { AsyncMethodName, DeliveredCallback, ScreenTimeControls } from './screenTime/ScreenTimeControls';

export type FakeScreenTimeService = ScreenTimeService & ScreenTimeControls;

function createProcessState() {
  return {
    authStatus: 'notDetermined' as ScreenTimeAuthStatus,
    thresholds: createEmitter(),
    expiries: createEmitter(),
  };
}

export function createFakeScreenTimeService(storage: FakeStorage, clock: FakeClock): FakeScreenTimeService {
  const device = createStoredState(storage, 'screenTime.device', {
    isAuthorized: false,
    authResponse: 'approved' as 'approved' | 'denied',
    installationCount: 1,
    nextPickerResult: DEFAULT_PICKER_SELECTION as Selection | null,
    voidTokens: [] as string[],
  });
  let appProcess = createProcessState();
  const failures = createFailureInjector<AsyncMethodName>();
  const callbacks = createEmitter<DeliveredCallback>();
  const monitor = createFakeMonitor(storage, clock, () => device.get().isAuthorized);
  const center = createFakeActivityCenter(storage, clock, delivery => {
    monitor.handleBoundary(delivery.boundaryAt, delivery.deliveredAt);
    callbacks.emit({ ...delivery, evaluatedAt: monitor.getEvaluationTime(delivery.deliveredAt) });
    if (delivery.windowName.startsWith(delivery.edge === 'end' ? 'borrow_' : 'borrowBackup_')) {
      appProcess.expiries.emit();
    }
  });
  clock.subscribeToChanges(center.deliverDueCallbacks);

  function defineMethod<Arguments extends unknown[], Result>(
    name: AsyncMethodName,
    run: (...args: Arguments) => Result,
  ) {
    return async (...args: Arguments) => {
      center.deliverDueCallbacks();
      failures.throwIfRequested(name);
      return run(...args);
    };
  }

  function assertAuthorized(): void {
    if (!device.get().isAuthorized) {
      throw Object.assign(new Error('Screen Time permission is missing'), { code: UNAUTHORIZED_ERROR_CODE });
    }
  }

  function setAuthStatus(status: ScreenTimeAuthStatus): ScreenTimeAuthStatus {
    device.update({ isAuthorized: status === 'approved' });
    appProcess.authStatus = status;
    return status;
  }

  function removeAuthorization(): void {
    const { policy } = monitor.files.get();
    const selections = policy
      ? [...policy.blocks, ...policy.limits, ...(policy.focus ? [policy.focus] : [])]
      : [];
    const tokens = selections.flatMap(({ selection }) => [
      ...selection.applicationTokens,
      ...selection.categoryTokens,
    ]);
    const voidTokens = [...device.get().voidTokens, ...tokens, ...(policy?.alwaysAvailableTokens ?? [])];
    device.update({ isAuthorized: false, voidTokens });
    center.removeAllWindows();
    monitor.reconcileShields();
  }

  function writeFiles(changes: Parameters<typeof monitor.files.update>[0]): void {
    monitor.files.update(changes);
    monitor.reconcileShields();
  }

  function emitThresholdEvent(type: MonitorEvent['type'], limitId: string, minutes?: number): boolean {
    center.deliverDueCallbacks();
    const isMonitored = center
      .getWindows()
      .some(window => window.thresholds.some(item => item.limitId === limitId));
    const isRecorded = isMonitored && monitor.recordThreshold(type, limitId, minutes);
    if (isRecorded) {
      appProcess.thresholds.emit();
    }
    return isRecorded;
  }

  const service: ScreenTimeService = {
    getAuthStatus: defineMethod('getAuthStatus', () => appProcess.authStatus),
    requestAuth: defineMethod('requestAuth', () =>
      setAuthStatus(device.get().isAuthorized ? 'approved' : device.get().authResponse),
    ),
    getInstallationId: defineMethod(
      'getInstallationId',
      () => `installation-${device.get().installationCount}`,
    ),
    pickSelection: defineMethod('pickSelection', () => {
      assertAuthorized();
      const { nextPickerResult: result, voidTokens } = device.get();
      const pickedTokens = result ? [...result.applicationTokens, ...result.categoryTokens] : [];
      device.update({
        nextPickerResult: DEFAULT_PICKER_SELECTION,
        voidTokens: voidTokens.filter(token => !pickedTokens.includes(token)),
      });
      return result;
    }),
    savePolicy: defineMethod('savePolicy', policy => writeFiles({ policy })),
    schedule: defineMethod('schedule', window => {
      assertAuthorized();
      center.startMonitoring(window);
    }),
    listWindows: defineMethod('listWindows', () => center.getWindows().map(window => window.name)),
    cancelWindow: defineMethod('cancelWindow', center.stopMonitoring),
    unshield: defineMethod('unshield', appToken => {
      const endTimes = center
        .getWindows()
        .flatMap(({ name, schedule }) =>
          name.startsWith('borrow_') && schedule.type === 'once' ? [schedule.endsAt] : [],
        )
        .filter(endsAt => endsAt > clock.now());
      if (endTimes.length === 0) {
        throw new Error('unshield requires a scheduled Borrow window that has not ended');
      }
      writeFiles({ grant: { appToken, endsAt: Math.min(...endTimes) } });
    }),
    shield: defineMethod('shield', appToken =>
      writeFiles(monitor.files.get().grant?.appToken === appToken ? { grant: null } : {}),
    ),
    readEvents: defineMethod('readEvents', () => monitor.files.get().events),
    clearRecords: defineMethod('clearRecords', () => writeFiles({ grant: null, events: [] })),
    subscribeToThresholds: listener => appProcess.thresholds.subscribe(listener),
    subscribeToExpiry: listener => appProcess.expiries.subscribe(listener),
  };

  const controls: ScreenTimeControls = {
    setAuthResponse: authResponse => device.update({ authResponse }),
    approveAuth: () => setAuthStatus('approved'),
    revokeAuth(options) {
      removeAuthorization();
      if (!options?.isStatusStale) {
        setAuthStatus('denied');
      }
    },
    restartProcess() {
      appProcess = createProcessState();
    },
    restoreToNewPhone() {
      removeAuthorization();
      device.update({ installationCount: device.get().installationCount + 1 });
      controls.restartProcess();
    },
    setNextPickerResult: nextPickerResult => device.update({ nextPickerResult }),
    emitThreshold: (limitId, minutes) => emitThresholdEvent('thresholdReached', limitId, minutes),
    emitIgnoredThreshold: limitId => emitThresholdEvent('thresholdIgnored', limitId),
    emitExpiry() {
      clock.advance(Math.max(0, (monitor.files.get().grant?.endsAt ?? 0) - clock.now()));
      monitor.reconcileShields();
      appProcess.expiries.emit();
    },
    setCallbackFault: center.setCallbackFault,
    deliverDueCallbacks: center.deliverDueCallbacks,
    subscribeToCallbacks: callbacks.subscribe,
    rejectNextCall: failures.rejectNextCall,
    getEvaluationTime: () => monitor.getEvaluationTime(clock.now()),
    getShieldSet: monitor.getShieldSet,
    isShielded: appToken => isAppShielded(monitor.getShieldSet(), appToken, device.get().voidTokens),
    getPolicy: () => monitor.files.get().policy,
    getGrant: () => monitor.files.get().grant,
    getWindows: center.getWindows,
  };

  return { ...service, ...controls };
}

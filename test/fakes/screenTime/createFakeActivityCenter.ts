import { MINUTE_MS, DAY_MS } from '../../../src/constants/time';
import type { ActivityWindow } from '../../../src/types/screenTime';
import type { FakeClock } from '../FakeClock';
import { createStoredState, type FakeStorage } from '../FakeStorage';
import { getDurationMs, getNextEdgeTime, isIntervalRunning, type WindowEdge } from './windowTimes';

const MAX_WINDOW_COUNT = 20;
const MIN_DURATION_MS = 15 * MINUTE_MS;
const MAX_DURATION_MS = 7 * DAY_MS;
const MAX_ADVANCE_MS = 2 * MINUTE_MS;

export interface WindowCallback {
  windowName: string;
  edge: WindowEdge;
  /** The scheduled instant of the edge. */
  boundaryAt: number;
}

/**
 * Returns one offset in milliseconds per delivery: `[0]` is punctual, `[]` drops the callback, `[0, 0]` repeats
 * it, `[5000]` delays it and `[-900]` advances it. Called once per callback, when the clock moves to within
 * two minutes of it.
 */
export type CallbackFault = (callback: WindowCallback) => number[];

type Delivery = WindowCallback & { deliveredAt: number };

/** DeviceActivityCenter: holds the registered windows and calls `handleDelivery` at their edges. */
export function createFakeActivityCenter(
  storage: FakeStorage,
  clock: FakeClock,
  handleDelivery: (delivery: Delivery) => void,
) {
  const registry = createStoredState(storage, 'screenTime.windows', { windows: [] as ActivityWindow[] });
  const queue = createStoredState(storage, 'screenTime.callbacks', {
    upcomingCallbacks: [] as WindowCallback[],
    deliveries: [] as Delivery[],
    processedUntil: clock.now(),
    timeZone: clock.getTimeZone(),
  });
  let getOffsets: CallbackFault = () => [0];

  const findWindow = (name: string) => registry.get().windows.find(window => window.name === name);

  function getNextCallbacks(window: ActivityWindow, instant: number, edges: WindowEdge[] = ['start', 'end']) {
    return edges.flatMap(edge => {
      const boundaryAt = getNextEdgeTime(window.schedule, edge, instant, clock.getTimeZone());
      return boundaryAt === null ? [] : [{ windowName: window.name, edge, boundaryAt }];
    });
  }

  function planDeliveries(callback: WindowCallback, dueAt: number): Delivery[] {
    const { processedUntil } = queue.get();
    return getOffsets(callback).map(offset => ({
      ...callback,
      deliveredAt: Math.max(dueAt + offset, processedUntil),
    }));
  }

  function planUpcomingCallbacks(now: number): void {
    const deliveries = [...queue.get().deliveries];
    const upcomingCallbacks = queue.get().upcomingCallbacks.flatMap(firstCallback => {
      const window = findWindow(firstCallback.windowName);
      let callback: WindowCallback | undefined = firstCallback;
      while (window && callback && callback.boundaryAt <= now + MAX_ADVANCE_MS) {
        deliveries.push(...planDeliveries(callback, callback.boundaryAt));
        [callback] = getNextCallbacks(window, callback.boundaryAt, [callback.edge]);
      }
      return callback ? [callback] : [];
    });
    queue.update({ upcomingCallbacks, deliveries, processedUntil: now });
  }

  function deliverDueCallbacks(): void {
    const now = clock.now();
    const timeZone = clock.getTimeZone();
    if (now < queue.get().processedUntil || timeZone !== queue.get().timeZone) {
      const upcomingCallbacks = registry.get().windows.flatMap(window => getNextCallbacks(window, now));
      queue.update({ upcomingCallbacks, deliveries: [], processedUntil: now, timeZone });
    } else if (now > queue.get().processedUntil) {
      planUpcomingCallbacks(now);
    }
    const { deliveries } = queue.get();
    const dueDeliveries = deliveries.filter(delivery => delivery.deliveredAt <= now);
    if (dueDeliveries.length > 0) {
      queue.update({ deliveries: deliveries.filter(delivery => delivery.deliveredAt > now) });
      dueDeliveries.sort((left, right) => left.deliveredAt - right.deliveredAt).forEach(handleDelivery);
    }
  }

  /** iOS calls back at once when a running interval is registered or stopped. */
  function callBackIfRunning(window: ActivityWindow, edge: WindowEdge): void {
    const now = clock.now();
    if (isIntervalRunning(window.schedule, now, clock.getTimeZone())) {
      const boundaryAt = edge === 'end' ? (getNextCallbacks(window, now, [edge])[0]?.boundaryAt ?? now) : now;
      const deliveries = planDeliveries({ windowName: window.name, edge, boundaryAt }, now);
      queue.update({ deliveries: [...queue.get().deliveries, ...deliveries] });
      deliverDueCallbacks();
    }
  }

  function stopMonitoring(name: string): void {
    const window = findWindow(name);
    if (window) {
      const isOtherWindow = (callback: WindowCallback) => callback.windowName !== name;
      const { upcomingCallbacks, deliveries } = queue.get();
      registry.update({ windows: registry.get().windows.filter(other => other !== window) });
      queue.update({
        upcomingCallbacks: upcomingCallbacks.filter(isOtherWindow),
        deliveries: deliveries.filter(isOtherWindow),
      });
      callBackIfRunning(window, 'end');
    }
  }

  function startMonitoring(window: ActivityWindow): void {
    const durationMs = getDurationMs(window.schedule);
    if (durationMs < MIN_DURATION_MS || durationMs > MAX_DURATION_MS) {
      throw new Error(`${window.name} must last between 15 minutes and one week, received ${durationMs} ms`);
    }
    if (!findWindow(window.name) && registry.get().windows.length >= MAX_WINDOW_COUNT) {
      throw new Error(`${window.name} exceeds the maximum of ${MAX_WINDOW_COUNT} activities`);
    }
    stopMonitoring(window.name);
    registry.update({ windows: [...registry.get().windows, window] });
    queue.update({
      upcomingCallbacks: [...queue.get().upcomingCallbacks, ...getNextCallbacks(window, clock.now())],
    });
    callBackIfRunning(window, 'start');
  }

  return {
    startMonitoring,
    stopMonitoring,
    deliverDueCallbacks,
    getWindows: () => registry.get().windows,
    removeAllWindows() {
      registry.update({ windows: [] });
      queue.update({ upcomingCallbacks: [], deliveries: [] });
    },
    setCallbackFault(fault: CallbackFault | null) {
      getOffsets = fault ?? (() => [0]);
    },
  };
}

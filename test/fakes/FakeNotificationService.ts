import type { Clock } from '../../src/services/Clock';
import type { LocalNotification, NotificationService } from '../../src/services/NotificationService';
import type { AppRoute } from '../../src/types/routes';
import { createEmitter } from './createEmitter';
import { createFailureInjector } from './createFailureInjector';
import { createStoredState, type FakeStorage } from './FakeStorage';

export interface FakeNotificationService extends NotificationService {
  setIsAllowed(isAllowed: boolean): void;
  /** Every notification that has not been cancelled, delivered ones included. */
  getScheduled(): LocalNotification[];
  press(notification: LocalNotification): void;
  rejectNextCall(methodName: 'requestPermission' | 'schedule' | 'cancel' | 'cancelAll', error?: Error): void;
}

export function createFakeNotificationService(storage: FakeStorage, clock: Clock): FakeNotificationService {
  const state = createStoredState(storage, 'notifications', {
    isAllowed: true,
    scheduled: [] as LocalNotification[],
  });
  const presses = createEmitter<AppRoute>();
  const { rejectNextCall, throwIfRequested } = createFailureInjector<string>();
  const getOtherNotifications = (id: string) =>
    state.get().scheduled.filter(notification => notification.id !== id);

  return {
    async requestPermission() {
      throwIfRequested('requestPermission');
      return state.get().isAllowed;
    },
    async schedule(notification) {
      throwIfRequested('schedule');
      if (notification.deliverAt <= clock.now()) {
        throw new Error(`deliverAt must be in the future, received ${notification.deliverAt}`);
      }
      state.update({ scheduled: [...getOtherNotifications(notification.id), notification] });
    },
    async cancel(id) {
      throwIfRequested('cancel');
      state.update({ scheduled: getOtherNotifications(id) });
    },
    async cancelAll() {
      throwIfRequested('cancelAll');
      state.update({ scheduled: [] });
    },
    subscribeToPresses: presses.subscribe,
    setIsAllowed: isAllowed => state.update({ isAllowed }),
    getScheduled: () => state.get().scheduled,
    press: notification => presses.emit(notification.route),
    rejectNextCall,
  };
}

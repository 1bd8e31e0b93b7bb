import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import type { AppRoute } from '../../types/routes';
import type { NotificationService } from '../NotificationService';

let pressListener: ((route: AppRoute) => void) | null = null;
let pendingRoute: AppRoute | null = null;

function deliverPendingRoute(): void {
  const route = pendingRoute;
  if (route && pressListener) {
    pendingRoute = null;
    pressListener(route);
  }
}

// notifee emits the press that launched the app once, on a timer, whether or not the store has loaded.
notifee.onForegroundEvent(({ type, detail }) => {
  const routeJson = detail.notification?.data?.route;
  if (type === EventType.PRESS && typeof routeJson === 'string') {
    pendingRoute = JSON.parse(routeJson);
    deliverPendingRoute();
  }
});

// A press brings the app forward and arrives as a foreground event, but notifee warns without this handler.
notifee.onBackgroundEvent(async () => undefined);

export const notifications: NotificationService = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission({ badge: false });
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async schedule({ id, title, body, deliverAt, route }) {
    await notifee.createTriggerNotification(
      { id, title, body, data: { route: JSON.stringify(route) }, ios: { sound: 'default' } },
      { type: TriggerType.TIMESTAMP, timestamp: deliverAt },
    );
  },
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  subscribeToPresses(listener) {
    pressListener = listener;
    deliverPendingRoute();
    return () => {
      if (pressListener === listener) {
        pressListener = null;
      }
    };
  },
};

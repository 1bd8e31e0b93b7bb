import notifee, { AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native';
import type { NotificationService } from '../NotificationService';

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
  subscribeToPresses: listener =>
    notifee.onForegroundEvent(({ type, detail }) => {
      const routeJson = detail.notification?.data?.route;
      if (type === EventType.PRESS && typeof routeJson === 'string') {
        listener(JSON.parse(routeJson));
      }
    }),
};

import notifee, { EventType } from '@notifee/react-native';
import { notifications } from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: { onBackgroundEvent: jest.fn(), onForegroundEvent: jest.fn() },
  EventType: { PRESS: 1, DELIVERED: 3 },
}));

const ROUTE = { name: 'Focus' };
const [[observeEvent]] = jest.mocked(notifee.onForegroundEvent).mock.calls;

function emitEvent(type: EventType) {
  observeEvent({ type, detail: { notification: { data: { route: JSON.stringify(ROUTE) } } } });
}

test('delivers a press that precedes the subscription, once', () => {
  const listener = jest.fn();
  emitEvent(EventType.PRESS);

  notifications.subscribeToPresses(listener)();
  notifications.subscribeToPresses(listener)();

  expect(listener.mock.calls).toEqual([[ROUTE]]);
});

test('delivers a press to the subscriber and ignores other events', () => {
  const listener = jest.fn();
  const unsubscribe = notifications.subscribeToPresses(listener);

  emitEvent(EventType.DELIVERED);
  emitEvent(EventType.PRESS);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[ROUTE]]);
});

import {
  activePlan,
  activeProtection,
  changeDelay,
  eveningBlock,
  focusApps,
  lateEvening,
  requestedUnlock,
  runningBorrow,
  runningFocus,
} from '../../../dev/scenarios/protection';
import { parseTime, startTestApp, type TestApp } from '../../../test/protection/TestApp';
import { endBorrow } from '../borrow/commands';
import { endFocus, pauseFocus, resumeFocus, startFocus } from '../focus/commands';
import { cancelUnlock } from './changeDelay';

function getDeliveryTime(app: TestApp, id: string) {
  return app.services.notifications.getScheduled().find(notification => notification.id === id)?.deliverAt;
}

test('notifies at the end of Focus, and keeps the notification when the session completes', async () => {
  const app = await startTestApp([runningFocus]);

  app.advanceMinutes(25);
  await app.runTimers();

  expect(app.services.notifications.getScheduled()).toMatchObject([
    { deliverAt: parseTime('12:25'), body: 'You focused for 25 minutes.', route: { name: 'Focus' } },
  ]);
});

test('a pause cancels the Focus notification, and resuming moves it', async () => {
  const app = await startTestApp([runningFocus]);

  await app.dispatch(pauseFocus());
  const timeWhilePaused = getDeliveryTime(app, 'focusEnd');
  app.advanceMinutes(10);
  await app.dispatch(resumeFocus());

  expect([timeWhilePaused, getDeliveryTime(app, 'focusEnd')]).toEqual([undefined, parseTime('12:35')]);
});

test('ending Focus after a restart cancels its notification', async () => {
  const app = await startTestApp([runningFocus]);
  await app.restart();

  await app.dispatch(endFocus());

  expect(app.services.notifications.getScheduled()).toEqual([]);
});

test('notifies at the end of a grant, unless it is ended early', async () => {
  const app = await startTestApp([activeProtection, eveningBlock, lateEvening, runningBorrow]);
  const timeWhileActive = getDeliveryTime(app, 'borrowEnd');

  await app.dispatch(endBorrow());

  expect([timeWhileActive, getDeliveryTime(app, 'borrowEnd')]).toEqual([parseTime('23:05'), undefined]);
});

test('notifies when an unlock request becomes usable, unless it is cancelled', async () => {
  const app = await startTestApp([activePlan, changeDelay, requestedUnlock]);
  const timeWhileWaiting = getDeliveryTime(app, 'unlockAvailable');

  await app.dispatch(cancelUnlock());

  expect([timeWhileWaiting, getDeliveryTime(app, 'unlockAvailable')]).toEqual([
    parseTime('13:00'),
    undefined,
  ]);
});

test('moves the unlock notification with the clock', async () => {
  const app = await startTestApp([activePlan, changeDelay, requestedUnlock]);

  app.services.clock.setTime(parseTime('12:30'));
  await app.open();

  expect(getDeliveryTime(app, 'unlockAvailable')).toBe(parseTime('13:30'));
});

test('asks a renewing subscriber to open the app before enforcement ends', async () => {
  const app = await startTestApp([activeProtection, eveningBlock]);

  expect(getDeliveryTime(app, 'planRenewal')).toBe(parseTime('02-23 12:00'));
  expect(app.services.screenTime.getPolicy()?.enforcementEndsAt).toBe(parseTime('02-26 12:00'));
});

test('sends no renewal reminder once renewal is turned off', async () => {
  const app = await startTestApp([activeProtection, eveningBlock]);

  app.services.plan.cancelRenewal();
  await app.open();

  expect(getDeliveryTime(app, 'planRenewal')).toBeUndefined();
});

test('does not ask for notifications until one is needed', async () => {
  const app = await startTestApp([activeProtection]);
  const requestPermission = jest.spyOn(app.services.notifications, 'requestPermission');

  await app.restart();

  expect(requestPermission).not.toHaveBeenCalled();
});

test.each<[string, (notifications: TestApp['services']['notifications']) => unknown]>([
  ['are declined', notifications => notifications.setIsAllowed(false)],
  ['fail', notifications => notifications.rejectNextCall('schedule')],
  [
    'await a response to the prompt',
    service => jest.spyOn(service, 'requestPermission').mockReturnValue(new Promise(() => {})),
  ],
])('Focus starts and stops without an error when notifications %s', async (_name, arrange) => {
  const app = await startTestApp([activeProtection, focusApps]);
  arrange(app.services.notifications);

  await app.dispatch(startFocus({ minutes: 25 }));
  const wasShielded = app.isShielded('Instagram');
  await app.dispatch(endFocus());

  expect([wasShielded, app.isShielded('Instagram'), app.state.app.toastMessage]).toEqual([true, false, null]);
});

test('schedules at the next foreground once notifications are allowed', async () => {
  const app = await startTestApp();
  app.services.notifications.setIsAllowed(false);
  await app.dispatch(startFocus({ minutes: 25 }));

  app.services.notifications.setIsAllowed(true);
  await app.open();

  expect(getDeliveryTime(app, 'focusEnd')).toBe(parseTime('12:25'));
});

import isEqual from 'fast-deep-equal';
import { UNLOCK_DURATION_MINUTES } from '../../constants/protection';
import { DAY_MS } from '../../constants/time';
import { getActiveGrant } from '../../domain/borrow/grants';
import { hasActiveRule } from '../../domain/rules/ruleStatus';
import { getUnlockStatus } from '../../domain/rules/unlockStatus';
import type { Clock } from '../../services/Clock';
import type { LocalNotification } from '../../services/NotificationService';
import type { ProtectionState } from '../../types/protection';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { formatMinutesInWords } from '../../utils/formatTime';
import { getErrorCode } from '../../utils/getErrorCode';
import type { StoreContext } from '../types';
import { selectProtectionState } from './selectors';

const RENEWAL_REMINDER_DELAY_MS = 4 * DAY_MS;

type NotificationContent = Omit<LocalNotification, 'id'>;

/** Every notification by id; null is one that must not be scheduled. */
function buildNotifications(
  state: ProtectionState,
  clock: Clock,
): Record<string, NotificationContent | null> {
  const now = clock.now();
  const { latestSession: session, plan } = state;
  const grant = getActiveGrant(state.recentGrants, now);
  const unlock = getUnlockStatus(state, now, clock.readBootClock());
  return {
    focusEnd:
      session?.state === 'running'
        ? {
            title: 'Focus complete',
            body: `You focused for ${formatMinutesInWords(session.plannedMinutes)}.`,
            deliverAt: session.endsAt,
            route: { name: 'Focus' },
          }
        : null,
    borrowEnd: grant && {
      title: 'Borrowed time is up',
      body: 'Your rules apply to that app again.',
      deliverAt: grant.endsAt,
      route: { name: 'Borrow' },
    },
    unlockAvailable:
      unlock.status === 'waiting'
        ? {
            title: 'Your rules are unlocked',
            body: `You can change them for the next ${UNLOCK_DURATION_MINUTES} minutes.`,
            deliverAt: unlock.availableAt,
            route: { name: 'Unlock' },
          }
        : null,
    planRenewal:
      plan.willRenew && plan.expiresAt !== null && hasActiveRule(state, now)
        ? {
            title: 'Open Quietline to keep blocking on',
            body: 'It needs a moment to confirm that your plan renewed.',
            deliverAt: plan.expiresAt + RENEWAL_REMINDER_DELAY_MS,
            route: { name: 'Tabs', params: { screen: 'Home' } },
          }
        : null,
  };
}

/**
 * Returns a function that makes the scheduled notifications match the store. It has its own queue, because
 * the permission prompt waits for the user, and it never rejects, because no feature depends on it.
 */
export function createNotificationSync({ getState, services }: StoreContext): () => Promise<void> {
  const { clock, eventLog, notifications } = services;
  const enqueue = createSerialQueue();
  /** An id is absent until its first sync, since an earlier process may have scheduled it. */
  const scheduledById = new Map<string, NotificationContent | null>();

  async function syncNotification(id: string, content: NotificationContent | null): Promise<void> {
    const scheduled = scheduledById.get(id);
    if (content && content.deliverAt > clock.now()) {
      if (!isEqual(scheduled, content) && (await notifications.requestPermission())) {
        await notifications.schedule({ id, ...content });
        scheduledById.set(id, content);
      }
      return;
    }
    // Cancelling a notification that has just been delivered would remove it from the screen.
    if (scheduled === undefined || (scheduled && scheduled.deliverAt > clock.now())) {
      await notifications.cancel(id);
    }
    scheduledById.set(id, null);
  }

  return () =>
    enqueue(async () => {
      for (const [id, content] of Object.entries(
        buildNotifications(selectProtectionState(getState()), clock),
      )) {
        await syncNotification(id, content).catch((error: unknown) =>
          eventLog.write('syncNotificationFailed', getErrorCode(error)),
        );
      }
    });
}

import isEqual from 'fast-deep-equal';
import { readAppValue, writeAppValue } from '../../database/appValuesRepository';
import { insertBreach } from '../../database/breachesRepository';
import { applyApproval, applyAuthLoss } from '../../domain/rules/authorization';
import { applySettings } from '../../domain/rules/editRecords';
import { getBreaches, getRecentThresholds } from '../../domain/rules/monitorEvents';
import { defineCommand, DONE } from '../defineCommand';
import type { StoreContext } from '../types';
import { applyProtection, keepsPreviousPolicy, runSyncSteps } from './applyProtection';
import { renewClockAnchor } from './changeDelay';
import { saveRecords } from './saveRecords';
import { selectDailyLimits, selectRulesSettings } from './selectors';

const IMPORTED_IDS_KEY = 'importedMonitorEventIds';

/** `notDetermined` changes nothing, because iOS reports it at every cold start. */
async function checkAuthorization(context: StoreContext): Promise<void> {
  const { screenTime } = context.services;
  const settings = selectRulesSettings(context.getState());
  const installationId = await screenTime.getInstallationId();
  const status = await screenTime.getAuthStatus();
  await saveRecords(context, (state, now) => {
    if (settings.screenTimeAuth === 'approved' && settings.installationId !== installationId) {
      return applyAuthLoss(state, 'newPhone', now);
    }
    if (status === 'denied') {
      return applyAuthLoss(state, 'permissionRevoked', now);
    }
    // The status can stay `approved` after a revocation, so only a new request ends a recorded loss.
    return status === 'approved' && !settings.authLoss ? applyApproval(state, installationId) : state;
  });
}

/** The ids are saved in the same transaction as the breaches, so an interrupted import is repeated whole. */
async function importMonitorEvents(context: StoreContext): Promise<void> {
  const { database, getState, services } = context;
  const events = await services.screenTime.readEvents();
  const eventIds = events.map(event => event.id);
  const importedIds =
    (await database.runTransaction(sql => readAppValue<string[]>(sql, IMPORTED_IDS_KEY))) ?? [];
  if (isEqual(eventIds, importedIds)) {
    return;
  }
  const importedIdSet = new Set(importedIds);
  const newEvents = events.filter(event => !importedIdSet.has(event.id));
  const breaches = getBreaches(newEvents, selectDailyLimits(getState()));
  // iOS does not repeat a threshold that the monitor ignored unless it is registered again.
  const hasIgnoredThreshold = newEvents.some(event => event.type === 'thresholdIgnored');
  await saveRecords(
    context,
    state => ({
      ...applySettings(state, hasIgnoredThreshold ? { registeredTimeZone: null } : {}),
      reachedThresholds: getRecentThresholds(events),
    }),
    {
      dates: breaches.map(breach => breach.localDate),
      async execute(sql) {
        for (const breach of breaches) {
          await insertBreach(sql, breach);
        }
        await writeAppValue(sql, IMPORTED_IDS_KEY, eventIds);
      },
    },
  );
}

/** Also registers every window again after a change of time zone, a new permission or an ignored threshold. */
export async function applyWithRegistration(context: StoreContext): Promise<void> {
  const timeZone = context.services.clock.getTimeZone();
  const { registeredTimeZone, screenTimeAuth } = selectRulesSettings(context.getState());
  const needsRegistration =
    screenTimeAuth === 'approved' && registeredTimeZone !== timeZone && !keepsPreviousPolicy(context);
  await applyProtection(context, needsRegistration);
  if (needsRegistration) {
    await saveRecords(context, state => applySettings(state, { registeredTimeZone: timeZone }));
  }
}

/** The full refresh: at launch, on every foreground, at the end of a timer, and as the retry of a failure. */
export const synchronizeProtection = defineCommand('synchronizeProtection', async context => {
  await runSyncSteps(context, [
    checkAuthorization,
    importMonitorEvents,
    applyWithRegistration,
    renewClockAnchor,
  ]);
  return DONE;
});

/** Does not register windows again: iOS can repeat a false threshold on registration, which would loop. */
export const handleMonitorSignal = defineCommand('handleMonitorSignal', async context => {
  await runSyncSteps(context, [checkAuthorization, importMonitorEvents, applyProtection]);
  return DONE;
});

import { MINUTE_MS } from '../../constants/time';
import { focusSchema } from '../../domain/focus/focusSchema';
import { getFocusMode } from '../../domain/focus/focusStatus';
import { cancelSession, isSessionOpen, pauseSession, resumeSession } from '../../domain/focus/session';
import { applyFocusScope, type FocusScopeDraft } from '../../domain/rules/editRecords';
import { getTimerEnd } from '../../domain/rules/getTimerEnd';
import type { FocusSession } from '../../types/focus';
import { getLocalDate } from '../../utils/localTime';
import { toStorableText } from '../../utils/toStorableText';
import { defineCommand, DONE } from '../defineCommand';
import { commitChange } from '../rules/applyProtection';
import { commitEdit, findInputRefusal } from '../rules/commitEdit';
import { saveRecords } from '../rules/saveRecords';
import { selectLatestSession } from './selectors';

interface FocusRequest {
  minutes: number;
  label?: string;
}

export const startFocus = defineCommand('startFocus', async (context, request: FocusRequest) => {
  const { clock, generateId } = context.services;
  const refusal = findInputRefusal(focusSchema, request);
  if (refusal) {
    return refusal;
  }
  if (isSessionOpen(selectLatestSession(context.getState()), clock.now())) {
    return { status: 'alreadyStarted' };
  }
  await commitChange(context, (state, now) => ({
    latestSession: {
      id: generateId(),
      label: toStorableText(request.label ?? '') || null,
      plannedMinutes: request.minutes,
      state: 'running',
      blocking: getFocusMode(state, now) === 'blocking',
      startedAt: now,
      localDate: getLocalDate(now, clock.getTimeZone()),
      endsAt: getTimerEnd(now, request.minutes * MINUTE_MS),
      pausedAt: null,
      endedAt: null,
      focusedMinutes: 0,
    },
  }));
  return DONE;
});

function defineSessionCommand(name: string, update: (session: FocusSession, now: number) => FocusSession) {
  return defineCommand(name, async context => {
    await commitChange(context, ({ latestSession }, now) => ({
      latestSession: latestSession && update(latestSession, now),
    }));
    return DONE;
  });
}

export const pauseFocus = defineSessionCommand('pauseFocus', pauseSession);
export const resumeFocus = defineSessionCommand('resumeFocus', resumeSession);
export const endFocus = defineSessionCommand('endFocus', cancelSession);

/** Closes the completion state. */
export const acknowledgeFocus = defineCommand('acknowledgeFocus', async context => {
  await saveRecords(context, ({ focusSettings, latestSession }) =>
    latestSession?.state === 'completed'
      ? { focusSettings: { ...focusSettings, acknowledgedSessionId: latestSession.id } }
      : {},
  );
  return DONE;
});

/** The change delay does not guard it, since End can stop any session anyway. */
export const saveFocusSettings = defineCommand('saveFocusSettings', (context, draft: FocusScopeDraft) =>
  commitEdit(context, records => applyFocusScope(records, draft)),
);

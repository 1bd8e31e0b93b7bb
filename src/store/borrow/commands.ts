import { EMPTY_SELECTION } from '../../constants/protection';
import { MINUTE_MS } from '../../constants/time';
import { borrowRequestSchema, borrowSettingsSchema } from '../../domain/borrow/borrowSchemas';
import { endGrant } from '../../domain/borrow/grants';
import { getTimerEnd } from '../../domain/rules/getTimerEnd';
import type { BorrowGrant, BorrowSettings } from '../../types/borrow';
import { getLocalDate } from '../../utils/localTime';
import { defineCommand, DONE } from '../defineCommand';
import { commitChange } from '../rules/applyProtection';
import { findInputRefusal } from '../rules/commitEdit';
import { defineGuardedCommand } from '../rules/defineGuardedCommand';
import { pickApps, type PickResult } from '../rules/pickApps';
import { saveRecords } from '../rules/saveRecords';
import { selectRulesSettings } from '../rules/selectors';
import type { AppThunk } from '../types';
import { openGrant } from './openGrant';
import { selectBorrowableApps, selectBorrowAvailability } from './selectors';

const MAX_REMEMBERED_APP_COUNT = 10;

export type BorrowPickResult =
  | { status: 'picked'; appToken: string }
  | { status: 'notOneApp' | 'alwaysAvailable' }
  | Exclude<PickResult, { status: 'picked' }>;

export const startBorrow = defineCommand(
  'startBorrow',
  async (context, request: { appToken: string; minutes: number }) => {
    const { getState, services } = context;
    const now = services.clock.now();
    const timeZone = services.clock.getTimeZone();
    const availability = selectBorrowAvailability(getState(), now, timeZone);
    if (availability.status !== 'available') {
      return availability;
    }
    if (!selectBorrowableApps(getState(), now, timeZone).some(app => app.appToken === request.appToken)) {
      return { status: 'appNotBlocked' };
    }
    const refusal = findInputRefusal(borrowRequestSchema, request);
    if (refusal) {
      return refusal;
    }
    const grant: BorrowGrant = {
      id: services.generateId(),
      appToken: request.appToken,
      startedAt: now,
      localDate: getLocalDate(now, timeZone),
      endsAt: getTimerEnd(now, request.minutes * MINUTE_MS),
      state: 'active',
    };
    return openGrant(context, grant);
  },
);

export const endBorrow = defineCommand('endBorrow', async context => {
  await commitChange(context, (state, now) => ({
    recentGrants: state.recentGrants.map(grant => endGrant(grant, now)),
  }));
  return DONE;
});

export const saveBorrowSettings = defineGuardedCommand(
  'saveBorrowSettings',
  async (context, borrowSettings: BorrowSettings) => {
    const refusal = findInputRefusal(borrowSettingsSchema, borrowSettings);
    if (refusal) {
      return refusal;
    }
    await saveRecords(context, () => ({ borrowSettings }));
    return DONE;
  },
);

const rememberApp = defineCommand('rememberApp', async (context, appToken: string) => {
  await saveRecords(context, state => ({
    rememberedTokens: [...new Set([appToken, ...state.rememberedTokens])].slice(0, MAX_REMEMBERED_APP_COUNT),
  }));
  return { status: 'picked', appToken };
});

/** "Another app": asks for one app and adds it to the borrowable apps. */
export function pickBorrowApp(): AppThunk<Promise<BorrowPickResult>> {
  return async (dispatch, getState) => {
    const result = await dispatch(pickApps(EMPTY_SELECTION, 'Choose one app'));
    if (result.status !== 'picked') {
      return result;
    }
    const [appToken, ...otherTokens] = result.selection.applicationTokens;
    if (!appToken || otherTokens.length + result.selection.categoryTokens.length > 0) {
      return { status: 'notOneApp' };
    }
    return selectRulesSettings(getState()).alwaysAvailableTokens.includes(appToken)
      ? { status: 'alwaysAvailable' }
      : dispatch(rememberApp(appToken));
  };
}

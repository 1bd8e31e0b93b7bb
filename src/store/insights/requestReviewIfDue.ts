import { readAppValue, writeAppValue } from '../../database/appValuesRepository';
import { listCalmDays } from '../../database/calmDaysRepository';
import { isSessionOpen } from '../../domain/focus/session';
import { isReviewStreak, REVIEW_STREAK_DAYS } from '../../domain/insights/streak';
import { getErrorCode } from '../../utils/getErrorCode';
import { addLocalDays, getLocalDate } from '../../utils/localTime';
import { defineCommand } from '../defineCommand';
import { selectProtectionState } from '../rules/selectors';
import type { AppThunk } from '../types';

const VERSION_KEY = 'reviewRequestedVersion';

/** Stores the version before the prompt is shown, so that no failure can lead to a second prompt. */
const claimReviewRequest = defineCommand(
  'claimReviewRequest',
  async ({ database, getState, services: { clock, deviceInfo } }) => {
    const now = clock.now();
    const { latestSession, recentGrants } = selectProtectionState(getState());
    if (isSessionOpen(latestSession, now) || recentGrants.some(grant => grant.state === 'active')) {
      return { status: 'notDue' };
    }
    const today = getLocalDate(now, clock.getTimeZone());
    const range = { firstDate: addLocalDays(today, -REVIEW_STREAK_DAYS), lastDate: addLocalDays(today, -1) };
    return database.runTransaction(async sql => {
      const wasRequested = (await readAppValue<string>(sql, VERSION_KEY)) === deviceInfo.appVersion;
      if (wasRequested || !isReviewStreak(await listCalmDays(sql, range))) {
        return { status: 'notDue' } as const;
      }
      await writeAppValue(sql, VERSION_KEY, deviceInfo.appVersion);
      return { status: 'due' } as const;
    });
  },
  { errorMessage: null },
);

export function requestReviewIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const { status } = await dispatch(claimReviewRequest());
    if (status === 'due') {
      await services.reviewPrompt
        .requestReview()
        .catch(error => services.eventLog.write('requestReviewFailed', getErrorCode(error)));
    }
  };
}

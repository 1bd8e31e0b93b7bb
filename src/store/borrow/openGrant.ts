import { RECENT_GRANT_COUNT } from '../../constants/protection';
import { deleteBorrowGrant } from '../../database/borrowGrantsRepository';
import type { BorrowRefusal } from '../../domain/borrow/borrowAvailability';
import type { BorrowGrant } from '../../types/borrow';
import { getErrorCode } from '../../utils/getErrorCode';
import { toastRequested } from '../app/slice';
import { DONE } from '../defineCommand';
import { applyProtection, runSyncSteps } from '../rules/applyProtection';
import { saveRecords } from '../rules/saveRecords';
import { selectProtectionStatus } from '../rules/selectors';
import type { StoreContext } from '../types';

export const BORROW_ERROR_MESSAGE = 'That app couldn’t be unblocked. Try again in a moment.';

async function discardGrant(context: StoreContext, grant: BorrowGrant): Promise<void> {
  await saveRecords(
    context,
    state => ({ recentGrants: state.recentGrants.filter(({ id }) => id !== grant.id) }),
    {
      dates: [grant.localDate],
      execute: sql => deleteBorrowGrant(sql, grant.id),
    },
  );
  // A rejected `unshield` may already have written `grant.json`.
  await runSyncSteps(context, [() => context.services.screenTime.shield(grant.appToken), applyProtection]);
}

/** Saves `grant` and unshields its app. A grant that opens nothing costs neither the count nor a cooldown. */
export async function openGrant(
  context: StoreContext,
  grant: BorrowGrant,
): Promise<typeof DONE | BorrowRefusal | { status: 'failed' }> {
  const { dispatch, getState, services } = context;
  await saveRecords(context, state => ({
    recentGrants: [grant, ...state.recentGrants].slice(0, RECENT_GRANT_COUNT),
  }));
  try {
    await applyProtection(context);
  } catch (error) {
    services.eventLog.write('openGrantFailed', getErrorCode(error));
    await discardGrant(context, grant);
    dispatch(toastRequested(BORROW_ERROR_MESSAGE));
    return { status: 'failed' };
  }
  // Registering the expiry window can reveal that permission was revoked.
  const protection = selectProtectionStatus(getState(), services.clock.now());
  if (protection.status === 'inactive') {
    await discardGrant(context, grant);
    return { status: 'protectionInactive', reason: protection.reason };
  }
  return DONE;
}

import type { ProtectionRecords } from '../../types/protection';
import type { AuthLoss } from '../../types/rules';
import { applySettings } from './editRecords';
import { voidSelections } from './selections';

export function applyApproval(records: ProtectionRecords, installationId: string): ProtectionRecords {
  return records.rulesSettings.screenTimeAuth === 'approved'
    ? records
    : applySettings(records, {
        screenTimeAuth: 'approved',
        authLoss: null,
        installationId,
        registeredTimeZone: null,
      });
}

/** Losing an approved permission voids every token issued under it. */
export function applyAuthLoss(
  records: ProtectionRecords,
  reason: AuthLoss['reason'],
  now: number,
): ProtectionRecords {
  const screenTimeAuth = reason === 'newPhone' ? 'notDetermined' : 'denied';
  return records.rulesSettings.screenTimeAuth === 'approved'
    ? applySettings(voidSelections(records), { screenTimeAuth, authLoss: { reason, detectedAt: now } })
    : applySettings(records, { screenTimeAuth });
}

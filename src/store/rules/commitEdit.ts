import type Joi from 'joi';
import { findLimitViolation, type LimitViolation } from '../../domain/rules/limitViolations';
import { getFieldErrors } from '../../domain/validation';
import type { ProtectionRecords } from '../../types/protection';
import { DONE } from '../defineCommand';
import type { StoreContext } from '../types';
import { commitChange } from './applyProtection';
import { selectProtectionState } from './selectors';

type EditResult = typeof DONE | { status: 'limitExceeded'; violation: LimitViolation };
type InputRefusal = { status: 'invalid'; errors: Record<string, string> };

export function findInputRefusal(schema: Joi.ObjectSchema, values: object): InputRefusal | null {
  const errors = getFieldErrors(schema, values);
  return Object.keys(errors).length > 0 ? { status: 'invalid', errors } : null;
}

/** Commits `edit` unless its result exceeds an iOS limit. */
export async function commitEdit(
  context: StoreContext,
  edit: (records: ProtectionRecords) => ProtectionRecords,
): Promise<EditResult> {
  const violation = findLimitViolation(edit(selectProtectionState(context.getState())));
  if (violation) {
    return { status: 'limitExceeded', violation };
  }
  await commitChange(context, edit);
  return DONE;
}

import { useFormik } from 'formik';
import type Joi from 'joi';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { findLimitViolation, type LimitViolation } from '../../../domain/rules/limitViolations';
import { getFieldErrors } from '../../../domain/validation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useGuardedCommand } from '../../../hooks/useGuardedCommand';
import { useServices } from '../../../hooks/useServices';
import { selectProtectionState } from '../../../store/rules/selectors';
import type { AppThunk } from '../../../store/types';
import type { ProtectionRecords } from '../../../types/protection';

interface RuleFormOptions<Draft> {
  /** Called once, so that a new rule keeps its id and a double tap saves one rule. */
  createDraft(): Draft;
  schema: Joi.ObjectSchema;
  applyDraft(records: ProtectionRecords, draft: Draft): ProtectionRecords;
  saveDraft(draft: Draft): AppThunk<Promise<{ status: string }>>;
}

export interface RuleForm<Draft> {
  draft: Draft;
  errors: Partial<Record<keyof Draft, string>>;
  violation: LimitViolation | null;
  hasChanges: boolean;
  isSubmitted: boolean;
  isSaved: boolean;
  updateDraft(changes: Partial<Draft>): void;
  submitDraft(): void;
}

export function useRuleForm<Draft extends object>({
  createDraft,
  schema,
  applyDraft,
  saveDraft,
}: RuleFormOptions<Draft>): RuleForm<Draft> {
  const dispatchGuarded = useGuardedCommand();
  const { haptics } = useServices();
  const [initialValues] = useState(createDraft);
  const [isSaved, setIsSaved] = useState(false);
  const form = useFormik({
    initialValues,
    validate: draft => getFieldErrors(schema, draft),
    async onSubmit(draft) {
      if ((await dispatchGuarded(saveDraft(draft))).status === 'done') {
        haptics.playSuccess();
        setIsSaved(true);
      }
    },
  });
  const violation = useAppSelector(
    state => findLimitViolation(applyDraft(selectProtectionState(state), form.values)),
    shallowEqual,
  );

  return {
    draft: form.values,
    errors: form.errors as RuleForm<Draft>['errors'],
    violation,
    hasChanges: form.dirty,
    isSubmitted: form.submitCount > 0,
    isSaved,
    // The picker reports long after its press, and iOS can commit an autocorrection in between.
    updateDraft: changes => form.setValues(values => ({ ...values, ...changes })),
    submitDraft: form.submitForm,
  };
}

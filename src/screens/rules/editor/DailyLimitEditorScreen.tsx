import type { ReactElement } from 'react';
import { TextField } from '../../../components/TextField';
import { EMPTY_SELECTION } from '../../../constants/protection';
import { applyDailyLimit, findRule } from '../../../domain/rules/editRecords';
import { dailyLimitSchema } from '../../../domain/rules/schemas';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { saveDailyLimit } from '../../../store/rules/commands';
import { selectDailyLimits } from '../../../store/rules/selectors';
import type { DailyLimitDraft } from '../../../types/rules';
import { LimitMinutesField } from './LimitMinutesField';
import { ReachedLimitNotice } from './ReachedLimitNotice';
import { RuleEditorFrame } from './RuleEditorFrame';
import { RuleScopeFields } from './RuleScopeFields';
import { useRuleForm } from './useRuleForm';

const NEW_LIMIT: Omit<DailyLimitDraft, 'id' | 'selection'> = { name: '', minutes: 30, blockedPlatforms: [] };

export function DailyLimitEditorScreen({ route }: ScreenProps<'DailyLimitEditor'>): ReactElement {
  const { dailyLimitId = '', pickedSelection } = route.params ?? {};
  const { generateId } = useServices();
  const savedLimit = useAppSelector(state => findRule(selectDailyLimits(state), dailyLimitId));
  const form = useRuleForm<DailyLimitDraft>({
    createDraft: () =>
      savedLimit ?? { ...NEW_LIMIT, id: generateId(), selection: pickedSelection ?? EMPTY_SELECTION },
    schema: dailyLimitSchema,
    applyDraft: applyDailyLimit,
    saveDraft: saveDailyLimit,
  });
  const { draft, errors, updateDraft } = form;

  return (
    <RuleEditorFrame
      title="Daily limit"
      savedRule={savedLimit}
      hasPickedApps={Boolean(pickedSelection)}
      form={form}
    >
      <ReachedLimitNotice limitId={draft.id} />
      <TextField
        label="Name"
        placeholder="Optional, such as Video"
        returnKeyType="done"
        value={draft.name}
        error={errors.name}
        onChangeText={name => updateDraft({ name })}
      />
      <LimitMinutesField minutes={draft.minutes} onChange={minutes => updateDraft({ minutes })} />
      <RuleScopeFields title="What to limit" isJustPicked={Boolean(pickedSelection)} form={form} />
    </RuleEditorFrame>
  );
}

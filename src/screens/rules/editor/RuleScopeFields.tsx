import type { ReactElement } from 'react';
import { SelectionField } from '../../../components/rules/SelectionField';
import { BlockedPlatformsField } from '../../../components/social/BlockedPlatformsField';
import type { DailyLimitDraft } from '../../../types/rules';
import type { RuleForm } from './useRuleForm';

interface RuleScopeFieldsProps {
  title: string;
  isJustPicked: boolean;
  form: RuleForm<Pick<DailyLimitDraft, 'selection' | 'blockedPlatforms'>>;
}

/** The apps and the platforms that a rule restricts. */
export function RuleScopeFields({ form, ...selectionProps }: RuleScopeFieldsProps): ReactElement {
  return (
    <>
      <SelectionField
        {...selectionProps}
        selection={form.draft.selection}
        violation={form.violation}
        onChange={selection => form.updateDraft({ selection })}
      />
      <BlockedPlatformsField
        platforms={form.draft.blockedPlatforms}
        onChange={blockedPlatforms => form.updateDraft({ blockedPlatforms })}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { FieldError } from '../../../components/FieldError';
import { Section } from '../../../components/Section';
import { TextField } from '../../../components/TextField';
import { EMPTY_BLOCK_SELECTION } from '../../../constants/protection';
import { applyTimeBlock, findRule } from '../../../domain/rules/editRecords';
import { getBlockMinutes, timeBlockSchema } from '../../../domain/rules/schemas';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { saveTimeBlock } from '../../../store/rules/commands';
import { selectTimeBlocks } from '../../../store/rules/selectors';
import type { TimeBlockDraft } from '../../../types/rules';
import { formatMinutesInWords } from '../../../utils/formatTime';
import { formatDaysInWords } from '../weekdays';
import { RuleEditorFrame } from './RuleEditorFrame';
import { RuleScopeFields } from './RuleScopeFields';
import { TimeRangeCard } from './TimeRangeCard';
import { useRuleForm } from './useRuleForm';
import { WeekdayPicker } from './WeekdayPicker';

const NEW_BLOCK: Omit<TimeBlockDraft, 'id' | 'selection'> = {
  name: '',
  days: [0, 1, 2, 3, 4, 5, 6],
  startMinute: 22 * 60,
  endMinute: 6 * 60,
  blockedPlatforms: [],
};

function describeSchedule(block: TimeBlockDraft): string {
  const duration = formatMinutesInWords(getBlockMinutes(block.startMinute, block.endMinute));
  const isOvernight = block.endMinute < block.startMinute;
  return `Blocks for ${duration}, ${formatDaysInWords(block.days, isOvernight)}.`;
}

export function TimeBlockEditorScreen({ route }: ScreenProps<'TimeBlockEditor'>): ReactElement {
  const { timeBlockId = '', pickedSelection } = route.params ?? {};
  const { generateId } = useServices();
  const savedBlock = useAppSelector(state => findRule(selectTimeBlocks(state), timeBlockId));
  const form = useRuleForm<TimeBlockDraft>({
    createDraft: () =>
      savedBlock ?? {
        ...NEW_BLOCK,
        id: generateId(),
        selection: { ...EMPTY_BLOCK_SELECTION, ...pickedSelection },
      },
    schema: timeBlockSchema,
    applyDraft: applyTimeBlock,
    saveDraft: saveTimeBlock,
  });
  const { draft, errors, updateDraft } = form;

  return (
    <RuleEditorFrame
      title="Time block"
      savedRule={savedBlock}
      hasPickedApps={Boolean(pickedSelection)}
      form={form}
    >
      <TextField
        label="Name"
        placeholder="Evening, Deep work…"
        returnKeyType="done"
        value={draft.name}
        error={(form.isSubmitted || draft.name.trim() !== '') && errors.name}
        onChangeText={name => updateDraft({ name })}
      />
      <Section>
        <TimeRangeCard block={draft} onChange={updateDraft} />
        <FieldError message={errors.endMinute} />
      </Section>
      <Section title="Days" footnote={draft.days.length > 0 ? describeSchedule(draft) : undefined}>
        <WeekdayPicker days={draft.days} onChange={days => updateDraft({ days })} />
        <FieldError message={errors.days} />
      </Section>
      <RuleScopeFields title="What to block" isJustPicked={Boolean(pickedSelection)} form={form} />
    </RuleEditorFrame>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DiscardChangesGuard } from '../../../components/DiscardChangesGuard';
import { IconButton } from '../../../components/IconButton';
import { UnlockCard } from '../../../components/rules/UnlockCard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { COLORS } from '../../../constants/theme';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useGuardedCommand } from '../../../hooks/useGuardedCommand';
import { deleteRule } from '../../../store/rules/commands';
import type { RuleForm } from './useRuleForm';

const REFUSAL_MESSAGE = 'Not saved yet. Something above needs a change.';

interface RuleEditorFrameProps<Draft> {
  title: 'Time block' | 'Daily limit';
  /** Absent for a new rule. */
  savedRule?: { id: string; name: string };
  /** A new rule's picked apps count as unsaved changes. */
  hasPickedApps: boolean;
  form: RuleForm<Draft>;
  children: ReactNode;
}

/** Saving, deleting and leaving, which both editors share. */
export function RuleEditorFrame<Draft>({
  title,
  savedRule,
  hasPickedApps,
  form,
  children,
}: RuleEditorFrameProps<Draft>): ReactElement {
  const dispatchGuarded = useGuardedCommand();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const ruleKind = title.toLowerCase();
  const isRefused = form.isSubmitted && (form.violation !== null || Object.keys(form.errors).length > 0);

  useAnnouncement(isRefused && REFUSAL_MESSAGE);

  const handleDelete = async () => {
    if (savedRule && (await dispatchGuarded(deleteRule(savedRule.id))).status === 'done') {
      setIsDeleted(true);
    }
  };

  const deleteButton = (
    <IconButton
      label={`Delete ${ruleKind}`}
      icon={Trash}
      size={20}
      color={COLORS.textMuted}
      onPress={() => setIsConfirmingDelete(true)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} action={savedRule && deleteButton} />}
      footer={
        <>
          {isRefused && (
            <AppText variant="caption" align="center" color={COLORS.errorText} maxScale={1.3}>
              {REFUSAL_MESSAGE}
            </AppText>
          )}
          <Button label={`Save ${ruleKind}`} onPress={form.submitDraft} />
        </>
      }
    >
      {savedRule && <UnlockCard />}
      {children}
      <ActionSheet
        isOpen={isConfirmingDelete}
        title={`Delete “${savedRule?.name}”?`}
        message="It stops blocking straight away. To keep it for later, turn it off instead."
        actions={[{ label: 'Delete', variant: 'destructive', onPress: handleDelete }]}
        onClose={() => setIsConfirmingDelete(false)}
      />
      <DiscardChangesGuard
        hasChanges={form.hasChanges || hasPickedApps}
        isFinished={form.isSaved || isDeleted}
      />
    </Screen>
  );
}

import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CatalogPicker } from '../../components/launcher/CatalogPicker';
import { ChipScroller } from '../../components/launcher/ChipScroller';
import { PageTitle } from '../../components/PageTitle';
import { Screen } from '../../components/Screen';
import { MAX_ENTRY_COUNT } from '../../constants/launcher';
import { hasSameTarget } from '../../domain/launcher/entries';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { toastRequested } from '../../store/app/slice';
import { ENTRY_LIMIT_MESSAGE } from '../../store/launcher/entryCommands';
import { onboardingProgressed } from '../../store/preferences/slice';
import type { EntryDraft } from '../../types/launcher';
import { formatCount } from '../../utils/formatCount';
import { OnboardingHeader } from './OnboardingHeader';

export function AppsStep(): ReactElement {
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(state => state.preferences.onboarding.entryDrafts);

  const getOtherDrafts = (draft: EntryDraft) => drafts.filter(other => !hasSameTarget(other, draft));

  const handleAdd = async (draft: EntryDraft) => {
    const entryDrafts = [...getOtherDrafts(draft), draft];
    const isWithinLimit = entryDrafts.length <= MAX_ENTRY_COUNT;
    dispatch(isWithinLimit ? onboardingProgressed({ entryDrafts }) : toastRequested(ENTRY_LIMIT_MESSAGE));
    return isWithinLimit;
  };

  const handleToggle = (draft: EntryDraft) => {
    const entryDrafts = getOtherDrafts(draft);
    return entryDrafts.length < drafts.length
      ? dispatch(onboardingProgressed({ entryDrafts }))
      : handleAdd(draft);
  };

  const renderChips = () => (
    <ChipScroller revealedIndex={drafts.length - 1}>
      {drafts.length === 0 && (
        <AppText variant="caption" maxScale={1.5}>
          Your picks appear here, in order.
        </AppText>
      )}
      {drafts.map(draft => (
        <Chip
          key={`${draft.targetType}:${draft.target}`}
          label={draft.label}
          accessibilityLabel={`Remove ${draft.label}`}
          isSelected
          trailingIcon={X}
          onPress={() => handleToggle(draft)}
        />
      ))}
    </ChipScroller>
  );

  return (
    <Screen
      scrolls={false}
      header={<OnboardingHeader stepNumber={1} />}
      footer={
        <Button
          label={drafts.length > 0 ? `Continue with ${formatCount(drafts.length, 'app')}` : 'Continue'}
          disabled={drafts.length === 0}
          onPress={() => dispatch(onboardingProgressed({ step: 'preset' }))}
        />
      }
    >
      <CatalogPicker
        title={
          <PageTitle
            title="Which apps do you really need?"
            subtitle="Pick three to eight. You can change them later."
          />
        }
        pickedTargets={drafts}
        renderChips={renderChips}
        onToggle={handleToggle}
        onAddCustom={handleAdd}
      />
    </Screen>
  );
}

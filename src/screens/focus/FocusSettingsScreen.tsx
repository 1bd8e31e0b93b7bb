import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { SelectionField } from '../../components/rules/SelectionField';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { BlockedPlatformsField } from '../../components/social/BlockedPlatformsField';
import { applyFocusScope } from '../../domain/rules/editRecords';
import { findLimitViolation } from '../../domain/rules/limitViolations';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { saveFocusSettings } from '../../store/focus/commands';
import { selectFocusSettings } from '../../store/focus/selectors';
import { selectProtectionState } from '../../store/rules/selectors';

export function FocusSettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectFocusSettings);
  const [draft, setDraft] = useState(settings);
  const [isSaved, setIsSaved] = useState(false);
  const violation = findLimitViolation(applyFocusScope(useAppSelector(selectProtectionState), draft));

  const handleSave = async () => {
    const result = await dispatch(saveFocusSettings(draft));
    setIsSaved(result.status === 'done');
  };

  return (
    <Screen
      header={<ScreenHeader title="During Focus" />}
      footer={<Button label="Save" disabled={violation !== null} onPress={handleSave} />}
    >
      <SelectionField
        selection={draft.selection}
        violation={violation}
        onChange={selection => setDraft({ ...draft, selection })}
      />
      <BlockedPlatformsField
        platforms={draft.blockedPlatforms}
        onChange={blockedPlatforms => setDraft({ ...draft, blockedPlatforms })}
      />
      <DiscardChangesGuard hasChanges={!isEqual(draft, settings)} isFinished={isSaved} />
    </Screen>
  );
}

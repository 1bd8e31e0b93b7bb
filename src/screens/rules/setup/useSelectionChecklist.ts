import { useState } from 'react';
import { formatViolation } from '../../../components/rules/selectionText';
import { useAlwaysAvailablePicker } from '../../../components/rules/useAlwaysAvailablePicker';
import { EMPTY_SELECTION } from '../../../constants/protection';
import {
  isSelectionMissing,
  needsAlwaysAvailableApps,
  type MissingSelection,
} from '../../../domain/rules/selections';
import { useAppPicker } from '../../../hooks/useAppPicker';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useGuardedCommand } from '../../../hooks/useGuardedCommand';
import { toastRequested } from '../../../store/app/slice';
import { saveSelection } from '../../../store/rules/commands';
import { selectMissingSelections, selectProtectionState } from '../../../store/rules/selectors';
import type { Selection } from '../../../types/screenTime';

export interface ChecklistItem {
  target: MissingSelection;
  name: string;
  isChosen: boolean;
}

interface SelectionChecklist {
  /** The selections that were missing when the screen opened. */
  items: ChecklistItem[];
  /** A picked selection is waiting for the question about always-available apps. */
  isQuestionOpen: boolean;
  chooseApps(item: ChecklistItem): Promise<void>;
  closeQuestion(): void;
}

export function useSelectionChecklist(): SelectionChecklist {
  const dispatch = useAppDispatch();
  const dispatchGuarded = useGuardedCommand();
  const openPicker = useAppPicker();
  const pickAlwaysAvailableApps = useAlwaysAvailablePicker();
  const records = useAppSelector(selectProtectionState);
  const [targets] = useState(useAppSelector(selectMissingSelections));
  const [unsavedChoice, setUnsavedChoice] = useState<[MissingSelection, Selection] | null>(null);

  const saveChoice = async (target: MissingSelection, selection: Selection) => {
    const result = await dispatchGuarded(saveSelection(target, selection));
    if (result.status === 'limitExceeded') {
      dispatch(toastRequested(formatViolation(result.violation)));
    }
  };

  return {
    items: targets.map(target => ({
      target,
      name: target.name ?? (target.kind === 'focus' ? 'Focus' : 'Always available'),
      isChosen: !isSelectionMissing(records, target),
    })),
    isQuestionOpen: unsavedChoice !== null,
    async chooseApps({ target, name }) {
      if (target.kind === 'alwaysAvailable') {
        return pickAlwaysAvailableApps();
      }
      const selection = await openPicker(EMPTY_SELECTION, name);
      if (selection && needsAlwaysAvailableApps(selection, records.rulesSettings.alwaysAvailableTokens)) {
        setUnsavedChoice([target, selection]);
      } else if (selection) {
        await saveChoice(target, selection);
      }
    },
    closeQuestion() {
      setUnsavedChoice(null);
      if (unsavedChoice) {
        saveChoice(...unsavedChoice);
      }
    },
  };
}

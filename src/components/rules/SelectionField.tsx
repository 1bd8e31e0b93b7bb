import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactElement } from 'react';
import { EMPTY_SELECTION } from '../../constants/protection';
import type { LimitViolation } from '../../domain/rules/limitViolations';
import { hasTokens, needsAlwaysAvailableApps } from '../../domain/rules/selections';
import { useAppPicker } from '../../hooks/useAppPicker';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRulesSettings } from '../../store/rules/selectors';
import type { BlockSelection, Selection } from '../../types/screenTime';
import { formatCount } from '../../utils/formatCount';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';
import { KeepAvailableSheet } from './KeepAvailableSheet';
import { formatTokenCounts, formatViolation } from './selectionText';

interface SelectionFieldProps<Value> {
  title?: string;
  /** A `BlockSelection` also gets the "Everything else" switch. */
  selection: Value;
  /** The iOS limit that saving the draft would exceed. */
  violation: LimitViolation | null;
  /** The selection came from the picker just before the field mounted. */
  isJustPicked?: boolean;
  onChange(selection: Value): void;
}

/** Edits the apps and categories of a rule's or Focus's draft. It saves only the always-available apps. */
export function SelectionField<Value extends Selection & Partial<BlockSelection>>({
  title = 'What to block',
  selection,
  violation,
  isJustPicked = false,
  onChange,
}: SelectionFieldProps<Value>): ReactElement {
  const openPicker = useAppPicker();
  const { alwaysAvailableTokens, screenTimeAuth } = useAppSelector(selectRulesSettings);
  const [isQuestionPending, setIsQuestionPending] = useState(isJustPicked);
  const isApproved = screenTimeAuth === 'approved';
  const mayBlockLauncher = isApproved && needsAlwaysAvailableApps(selection, alwaysAvailableTokens);

  // Losing permission voids the draft's tokens as well as the saved ones.
  useEffect(() => {
    if (!isApproved && hasTokens(selection)) {
      onChange({ ...selection, ...EMPTY_SELECTION });
    }
  }, [isApproved, selection, onChange]);

  const handleChange = (changes: Partial<BlockSelection>) => {
    onChange({ ...selection, ...changes });
    setIsQuestionPending(true);
  };

  const handlePick = async () => {
    const pickedSelection = await openPicker(selection, title);
    if (pickedSelection) {
      handleChange(pickedSelection);
    }
  };

  return (
    <Section title={title} footnote="These apps’ websites stay open in Safari.">
      <ListCard>
        <ListRow
          icon={LayoutGrid}
          title={formatTokenCounts(selection) || 'Choose apps'}
          subtitle={getPickerHint(isApproved, hasTokens(selection))}
          onPress={handlePick}
        />
        {selection.blocksEverythingElse !== undefined && (
          <ToggleRow
            title="Everything else"
            subtitle={
              alwaysAvailableTokens.length > 0
                ? `Except your ${formatCount(alwaysAvailableTokens.length, 'always-available app')}`
                : 'Every app that isn’t always available'
            }
            isOn={selection.blocksEverythingElse}
            onChange={blocksEverythingElse => handleChange({ blocksEverythingElse })}
          />
        )}
      </ListCard>
      {violation && <Notice tone="error" icon={CircleAlert} message={formatViolation(violation)} />}
      {mayBlockLauncher && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          message="This could block Quietline and Shortcuts, which your launcher needs."
          link={{ label: 'Keep them available', onPress: () => setIsQuestionPending(true) }}
        />
      )}
      <KeepAvailableSheet
        isOpen={mayBlockLauncher && isQuestionPending}
        onClose={() => setIsQuestionPending(false)}
      />
    </Section>
  );
}

function getPickerHint(isApproved: boolean, hasSelection: boolean): string {
  if (!isApproved) {
    return 'Needs Screen Time permission. You can save now and choose later.';
  }
  return hasSelection ? 'Chosen with Screen Time' : 'Single apps or whole categories';
}

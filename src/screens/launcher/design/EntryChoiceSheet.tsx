import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectEntries } from '../../../store/launcher/selectors';

interface EntryChoiceSheetProps {
  isOpen: boolean;
  entryIds: string[];
  onChange(entryIds: string[]): void;
  onClose(): void;
}

export function EntryChoiceSheet({
  isOpen,
  entryIds,
  onChange,
  onClose,
}: EntryChoiceSheetProps): ReactElement {
  const entries = useAppSelector(selectEntries);

  const renderRow = (id: string, label: string) => {
    const isChecked = entryIds.includes(id);
    return (
      <ListRow
        key={id}
        title={label}
        role="checkbox"
        isChecked={isChecked}
        accessory={<CheckMark isChecked={isChecked} />}
        onPress={() => onChange(isChecked ? entryIds.filter(entryId => entryId !== id) : [...entryIds, id])}
      />
    );
  };

  return (
    <Sheet
      isOpen={isOpen}
      title="Apps in this design"
      message="To add or reorder apps, tap Apps on Home."
      onClose={onClose}
    >
      {entries.length > 0 && <ListCard>{entries.map(({ id, label }) => renderRow(id, label))}</ListCard>}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

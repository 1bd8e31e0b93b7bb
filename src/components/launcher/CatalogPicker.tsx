import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import type { CustomTargetType, EntryDraft, EntryTarget } from '../../types/launcher';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { CatalogList } from './CatalogList';
import { CustomEntryForm } from './CustomEntryForm';

interface CatalogPickerProps {
  /** Hidden during a search, to leave room for the results above the keyboard. */
  title?: ReactNode;
  pickedTargets: EntryTarget[];
  /** The line under the search field. */
  renderChips(openCustomForm: (targetType: CustomTargetType) => void): ReactNode;
  onToggle(draft: EntryDraft): void;
  /** Resolves with whether the entry was added. The form stays open otherwise. */
  onAddCustom(draft: EntryDraft): Promise<boolean>;
}

/** The searchable catalogue, with the forms for a custom link and a shortcut. */
export function CatalogPicker({
  title,
  pickedTargets,
  renderChips,
  onToggle,
  onAddCustom,
}: CatalogPickerProps): ReactElement {
  const { haptics } = useServices();
  const [query, setQuery] = useState('');
  const [customType, setCustomType] = useState<CustomTargetType | null>(null);

  const handleToggle = (draft: EntryDraft) => {
    haptics.playSelection();
    onToggle(draft);
  };

  const handleAddCustom = async (draft: EntryDraft) => {
    if (await onAddCustom(draft)) {
      setCustomType(null);
      setQuery('');
    }
  };

  return (
    <>
      <View style={styles.header}>
        {title && query === '' && <View style={styles.title}>{title}</View>}
        <TextField
          label="Search apps"
          hidesLabel
          placeholder="Search apps"
          icon={Search}
          value={query}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="always"
          returnKeyType="search"
          onChangeText={setQuery}
        />
        {renderChips(setCustomType)}
      </View>
      <CatalogList
        query={query}
        pickedTargets={pickedTargets}
        onToggle={handleToggle}
        onCustomPress={setCustomType}
      />
      <Sheet
        isOpen={customType !== null}
        title={customType === 'shortcut' ? 'Shortcut' : 'Custom link'}
        onClose={() => setCustomType(null)}
      >
        {customType && (
          <CustomEntryForm
            key={customType}
            targetType={customType}
            initialLabel={query.trim()}
            onSubmit={handleAddCustom}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  title: { paddingBottom: SPACING.gapLarge },
});

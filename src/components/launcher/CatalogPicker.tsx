import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { CATALOG_APPS } from '../../domain/launcher/catalog';
import { buildSearchIndex, searchCatalog } from '../../domain/launcher/searchCatalog';
import { useServices } from '../../hooks/useServices';
import type { CustomTargetType, EntryDraft, EntryTarget } from '../../types/launcher';
import { TextField } from '../TextField';
import { CatalogList } from './CatalogList';
import { CustomEntrySheet } from './CustomEntrySheet';

const SEARCH_INDEX = buildSearchIndex(CATALOG_APPS);

interface CatalogPickerProps {
  /** Hidden during a search, to leave room for the results above the keyboard. */
  title?: ReactNode;
  pickedTargets: EntryTarget[];
  /** The line under the search field, hidden while nothing matches. */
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
  const matches = useMemo(() => (query.trim() ? searchCatalog(SEARCH_INDEX, query) : null), [query]);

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
        {matches?.length !== 0 && renderChips(setCustomType)}
      </View>
      <CatalogList
        matches={matches}
        pickedTargets={pickedTargets}
        onToggle={handleToggle}
        onCustomPress={setCustomType}
      />
      <CustomEntrySheet
        targetType={customType}
        query={query}
        onSubmit={handleAddCustom}
        onClose={() => setCustomType(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  title: { paddingBottom: SPACING.gapLarge },
});

import Layers2 from 'lucide-react-native/icons/layers-2';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { CatalogPicker } from '../../components/launcher/CatalogPicker';
import { ChipScroller } from '../../components/launcher/ChipScroller';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { hasSameTarget } from '../../domain/launcher/entries';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { addCatalogEntry, addEntry } from '../../store/launcher/entryCommands';
import { selectDesignEntries } from '../../store/launcher/selectors';
import type { CustomTargetType, EntryDraft } from '../../types/launcher';
import { formatCount } from '../../utils/formatCount';
import { useEntryRemoval } from './entries/useEntryRemoval';

function renderCustomChips(openCustomForm: (targetType: CustomTargetType) => void): ReactElement {
  return (
    <ChipScroller>
      <Chip label="Custom link" icon={Link} onPress={() => openCustomForm('customScheme')} />
      <Chip label="Shortcut" icon={Layers2} onPress={() => openCustomForm('shortcut')} />
    </ChipScroller>
  );
}

export function CatalogScreen({ navigation, route }: ScreenProps<'Catalog'>): ReactElement {
  const { designId } = route.params;
  const dispatch = useAppDispatch();
  const entries = useAppSelector(state => selectDesignEntries(state, designId));
  const { remove, undoToast } = useEntryRemoval(designId);

  const handleToggle = (draft: EntryDraft) => {
    const pickedEntry = entries.find(entry => hasSameTarget(entry, draft));
    return pickedEntry ? remove(pickedEntry) : dispatch(addCatalogEntry(designId, draft));
  };

  const handleAddCustom = async (draft: EntryDraft) => {
    const isAdded = (await dispatch(addEntry(designId, draft))).status === 'done';
    if (isAdded) {
      navigation.goBack();
    }
    return isAdded;
  };

  return (
    <Screen
      scrolls={false}
      header={<ScreenHeader title="Add apps" />}
      footer={<Button label={`Done · ${formatCount(entries.length, 'app')}`} onPress={navigation.goBack} />}
    >
      <CatalogPicker
        pickedTargets={entries}
        renderChips={renderCustomChips}
        onToggle={handleToggle}
        onAddCustom={handleAddCustom}
      />
      {undoToast}
    </Screen>
  );
}

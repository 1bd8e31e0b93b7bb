import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScrollView } from '../../components/FormScrollView';
import { useEntryTest } from '../../components/launcher/useEntryTest';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectDesign, selectDesignEntries } from '../../store/launcher/selectors';
import { DesignSwitch } from './entries/DesignSwitch';
import { EntryList } from './entries/EntryList';
import { EntrySheet } from './entries/EntrySheet';
import { SetupNotice } from './entries/SetupNotice';
import { useEntryRemoval } from './entries/useEntryRemoval';

export function LauncherEditorScreen({ navigation, route }: ScreenProps<'LauncherEditor'>): ReactElement {
  const designId = useAppSelector(state => selectDesign(state, route.params?.designId).id);
  const entries = useAppSelector(state => selectDesignEntries(state, designId));
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  const { startTest, confirmationSheet } = useEntryTest();
  const { remove, undoToast } = useEntryRemoval(designId);
  const scrollRef = useAnimatedRef<ScrollView>();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.section;

  const handleAdd = () => navigation.navigate('Catalog', { designId });

  return (
    <Screen
      scrolls={false}
      header={<ScreenHeader title="Apps" action={<TextButton label="Done" onPress={navigation.goBack} />} />}
    >
      <FormScrollView
        ref={scrollRef}
        // A dragged row follows the scroll offset on every frame.
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <DesignSwitch designId={designId} onChange={id => navigation.setParams({ designId: id })} />
        {entries.length === 0 ? (
          <EmptyState icon={List} title="No apps yet" message="Add the few you really need.">
            <Button label="Add app" icon={Plus} onPress={handleAdd} />
          </EmptyState>
        ) : (
          <>
            <AppText>Drag to reorder. Tap a name to change it.</AppText>
            <EntryList
              key={designId}
              entries={entries}
              scrollRef={scrollRef}
              onTest={startTest}
              onMenu={setMenuEntryId}
            />
            <Button label="Add app" variant="add" icon={Plus} onPress={handleAdd} />
            <View style={styles.notice}>
              <SetupNotice entries={entries.filter(entry => entry.needsSetup)} />
            </View>
          </>
        )}
      </FormScrollView>
      <EntrySheet
        entry={entries.find(entry => entry.id === menuEntryId)}
        onTest={startTest}
        onRemove={remove}
        onClose={() => setMenuEntryId(null)}
      />
      {confirmationSheet}
      {undoToast}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  notice: { marginTop: SPACING.gap },
});

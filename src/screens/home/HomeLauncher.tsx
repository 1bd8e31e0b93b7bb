import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { WidgetPreview } from '../../components/launcher/WidgetPreview';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { openEntry } from '../../store/launcher/openEntry';
import { selectHomeDesign, selectHomeEntries } from '../../store/launcher/selectors';

export function HomeLauncher(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const design = useAppSelector(selectHomeDesign);
  const entries = useAppSelector(selectHomeEntries);
  const handleEditApps = () => navigation.navigate('LauncherEditor');

  return (
    <View style={styles.launcher}>
      <WidgetPreview
        design={design}
        entries={entries}
        size="fitRows"
        onEntryPress={entryId => dispatch(openEntry(entryId))}
        onEmptyPress={handleEditApps}
      />
      <View style={styles.chips}>
        <Chip label="Apps" icon={List} onPress={handleEditApps} />
        <Chip label="Style" icon={Type} onPress={() => navigation.navigate('DesignEditor')} />
        <Chip label="Designs" icon={Layers} onPress={() => navigation.navigate('Designs')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  launcher: { gap: SPACING.gap, marginBottom: -SPACING.gapSmall },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.gapSmall },
});

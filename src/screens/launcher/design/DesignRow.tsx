import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { WidgetPreview } from '../../../components/launcher/WidgetPreview';
import { Touchable } from '../../../components/Touchable';
import { getLauncherFont } from '../../../constants/fonts';
import { COLORS, SPACING } from '../../../constants/theme';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { selectDesignEntries, selectHomeDesign } from '../../../store/launcher/selectors';
import type { Design } from '../../../types/launcher';
import { formatCount } from '../../../utils/formatCount';

const THUMBNAIL_SCALE = 0.64;

interface DesignRowProps {
  design: Design;
  onPress(): void;
  onMenu(): void;
}

export function DesignRow({ design, onPress, onMenu }: DesignRowProps): ReactElement {
  const entries = useAppSelector(state => selectDesignEntries(state, design.id));
  const isOnHome = useAppSelector(state => selectHomeDesign(state).id === design.id);
  const isLargeText = useIsLargeText();
  const caption = `${formatCount(entries.length, 'app')} · ${getLauncherFont(design.fontName).displayName}`;

  return (
    <View style={styles.row}>
      <Touchable
        label={design.name}
        accessibilityHint={isOnHome ? `${caption}, on Home` : caption}
        style={[styles.content, isLargeText && styles.stackedContent]}
        onPress={onPress}
      >
        <WidgetPreview design={design} entries={entries} size="small" scale={THUMBNAIL_SCALE} />
        <View style={styles.texts}>
          <AppText variant="barTitle">{design.name}</AppText>
          <AppText variant="caption">{caption}</AppText>
          {isOnHome && <Badge label="On Home" tone="success" />}
        </View>
      </Touchable>
      <IconButton
        label={`Options for ${design.name}`}
        icon={Ellipsis}
        size={20}
        color={COLORS.textFaint}
        onPress={onMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingVertical: SPACING.card,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flexShrink: 1, alignItems: 'flex-start', gap: 4 },
});

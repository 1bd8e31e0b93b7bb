import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '../../../constants/theme';
import { findInternalRoute } from '../../../domain/launcher/catalog';
import { describeTarget } from '../../../domain/launcher/describeTarget';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsLargeText } from '../../../hooks/useFontScale';
import type { LauncherEntry } from '../../../types/launcher';
import { EntryLabelField } from './EntryLabelField';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface EntryRowProps {
  entry: LauncherEntry;
  hasDivider: boolean;
  onMoveBy(offset: number): void;
  onTest(): void;
  onMenu(): void;
}

/** Names the target only when the label does not. */
function getCaption(entry: LauncherEntry): string {
  const target = describeTarget(entry);
  return [
    target !== entry.label && target,
    entry.launchDelaySeconds > 0 && `${entry.launchDelaySeconds} s pause`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function EntryRow({ entry, hasDivider, onMoveBy, onTest, onMenu }: EntryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, label } = entry;
  const caption = getCaption(entry);

  const status = entry.needsSetup ? (
    <Touchable
      label={`${label} needs setup`}
      style={styles.status}
      onPress={() => navigation.navigate('ConnectionGuide', { entryId: id })}
    >
      <Badge label="Needs setup" tone="warning" />
    </Touchable>
  ) : (
    !findInternalRoute(entry) && (
      <Touchable label={`Test ${label}`} style={styles.status} onPress={onTest}>
        <Badge label="Test" />
      </Touchable>
    )
  );

  return (
    <View style={styles.row}>
      {hasDivider && <View style={styles.divider} />}
      <Sortable.Handle>
        <View testID={`drag-handle-${label}`} style={styles.handle}>
          <GripVertical size={18} color={COLORS.textFaint} />
        </View>
      </Sortable.Handle>
      {isRenaming ? (
        <EntryLabelField entry={entry} onFinish={() => setIsRenaming(false)} />
      ) : (
        <>
          <View style={[styles.content, isLargeText && entry.needsSetup && styles.stackedContent]}>
            <Touchable
              label={`Rename ${label}`}
              accessibilityHint={caption}
              accessibilityActions={MOVE_ACTIONS}
              style={styles.texts}
              onAccessibilityAction={({ nativeEvent }) =>
                onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
              }
              onPress={() => setIsRenaming(true)}
            >
              <AppText variant="row">{label}</AppText>
              {caption !== '' && (
                <AppText variant="caption" numberOfLines={2}>
                  {caption}
                </AppText>
              )}
            </Touchable>
            {status}
          </View>
          <IconButton
            label={`Options for ${label}`}
            icon={Ellipsis}
            size={20}
            color={COLORS.textFaint}
            onPress={onMenu}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: SPACING.card,
    right: SPACING.card,
    height: SIZES.border,
    backgroundColor: COLORS.cardBorder,
  },
  handle: { width: 46, height: 60, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.gap },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingVertical: SPACING.gapLarge,
  },
  status: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import type { EntryDraft } from '../../types/launcher';
import { AppText } from '../AppText';
import { CheckMark } from '../CheckMark';
import { Touchable } from '../Touchable';

interface CatalogRowProps {
  draft: EntryDraft;
  isPicked: boolean;
  onToggle(draft: EntryDraft): void;
}

export function CatalogRow({ draft, isPicked, onToggle }: CatalogRowProps): ReactElement {
  const note = draft.needsSetup ? 'Needs a one-minute shortcut' : undefined;
  return (
    <Touchable
      label={draft.label}
      role="checkbox"
      aria-checked={isPicked}
      accessibilityHint={note}
      style={styles.row}
      onPress={() => onToggle(draft)}
    >
      <View style={styles.texts}>
        <AppText variant="barTitle" style={styles.name}>
          {draft.label}
        </AppText>
        {note && <AppText variant="caption">{note}</AppText>}
      </View>
      <CheckMark isChecked={isPicked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gapLarge,
    paddingVertical: SPACING.gap,
    borderBottomWidth: SIZES.border,
    borderBottomColor: COLORS.input,
  },
  texts: { flex: 1 },
  name: { fontWeight: '400' },
});

import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { CheckMark } from '../../components/CheckMark';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';

interface BorrowableAppRowProps {
  appToken: string;
  rowNumber: number;
  isSelected: boolean;
  onSelect(): void;
}

export function BorrowableAppRow({
  appToken,
  rowNumber,
  isSelected,
  onSelect,
}: BorrowableAppRowProps): ReactElement {
  const { TokenLabel } = useServices().views;

  // JavaScript cannot read the app's name, so VoiceOver reads the native label and then the radio button.
  return (
    <Pressable accessible={false} tabIndex={-1} style={styles.row} onPress={onSelect}>
      <TokenLabel token={appToken} kind="application" style={styles.appLabel} />
      <Touchable
        label={`Choose app ${rowNumber}`}
        role="radio"
        aria-checked={isSelected}
        hitSlop={10}
        onPress={onSelect}
      >
        <CheckMark isChecked={isSelected} />
      </Touchable>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gapLarge,
    paddingVertical: SPACING.gapLarge,
  },
  appLabel: { flex: 1, height: 36 },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../constants/theme';

interface CheckMarkProps {
  isChecked: boolean;
}

/** Decoration only: the row that holds it carries the role and the checked state. */
export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  return (
    <View style={[styles.ring, isChecked && styles.checkedRing]}>
      {isChecked && <Check size={15} color={COLORS.onAccent} strokeWidth={2.5} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.track,
  },
  checkedRing: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';
import { useAlwaysAvailablePicker } from './useAlwaysAvailablePicker';

interface KeepAvailableSheetProps {
  isOpen: boolean;
  /** Called when the user declines, or after the picker has closed. */
  onClose(): void;
}

export function KeepAvailableSheet({ isOpen, onClose }: KeepAvailableSheetProps): ReactElement {
  const pickAlwaysAvailableApps = useAlwaysAvailablePicker();
  return (
    <Sheet
      isOpen={isOpen}
      title="Keep Quietline and Shortcuts available?"
      message="Your launcher opens apps through these two, and this choice could block them. Tick both, with anything else you always need."
      onClose={onClose}
    >
      <View style={styles.actions}>
        <Button label="Choose apps to keep" onPress={() => pickAlwaysAvailableApps().then(onClose)} />
        <TextButton label="Not now" color={COLORS.textMuted} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.gapLarge },
});

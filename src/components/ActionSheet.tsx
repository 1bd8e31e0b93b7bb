import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import type { IconComponent } from '../types/icon';
import { Button, type ButtonVariant } from './Button';
import { Sheet } from './Sheet';
import { TextButton } from './TextButton';

export interface SheetAction {
  label: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
  onPress(): void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** A destructive action goes last. Choosing one calls `onClose`, then its `onPress`. */
  actions: SheetAction[];
  cancelLabel?: string;
  onClose(): void;
}

/** A menu, or with one action a confirmation. */
export function ActionSheet({
  actions,
  cancelLabel = 'Cancel',
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const { isOpen, onClose } = sheetProps;
  // The buttons stay on screen while the sheet closes, so a double tap would run an action twice.
  const hasChosen = useRef(false);

  useEffect(() => {
    hasChosen.current = !isOpen;
  }, [isOpen]);

  const handleChoice = (runAction: () => void) => {
    if (!hasChosen.current) {
      hasChosen.current = true;
      onClose();
      runAction();
    }
  };

  return (
    <Sheet {...sheetProps}>
      <View style={styles.actions}>
        {actions.map(({ label, icon, variant = 'neutral', onPress }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant={variant}
            onPress={() => handleChoice(onPress)}
          />
        ))}
        <TextButton label={cancelLabel} color={COLORS.textMuted} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.gapLarge },
});

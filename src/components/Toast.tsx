import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

const DISPLAY_DURATION_MS = 6000;

interface ToastProps {
  message: string;
  action?: { label: string; onPress(): void };
  /** Called when the display time ends. The owner then stops rendering the toast. */
  onTimeout(): void;
}

/** A short message under the header, where neither the keyboard nor a bottom bar covers it. */
export function Toast({ message, action, onTimeout }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const portalKey = useId();
  const handleTimeout = useEffectEvent(onTimeout);

  useAnnouncement(message);
  useEffect(() => {
    const timeout = setTimeout(() => handleTimeout(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  return (
    <Portal>
      <View
        key={portalKey}
        role="alert"
        style={[styles.toast, !action && styles.passiveToast, { top: insets.top + SIZES.touchTarget }]}
      >
        <AppText color={COLORS.text} maxScale={1.5} style={styles.message}>
          {message}
        </AppText>
        {action && <TextButton variant="button" {...action} />}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: COLORS.track,
    backgroundColor: COLORS.inputBorder,
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
});

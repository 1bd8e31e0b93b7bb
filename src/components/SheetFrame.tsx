import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SIZES, SPACING, SPRINGS } from '../constants/theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetFrameProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** The scrim and the sliding panel of `Sheet`. */
export function SheetFrame({
  isOpen,
  title,
  message,
  footer,
  children,
  onClose,
}: SheetFrameProps): ReactElement {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const bottomPadding = insets.bottom + 12;
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withSpring(isOpen ? 0 : height, SPRINGS.sheet));
  }, [isOpen, height, offset]);

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(event => offset.set(Math.max(0, event.translationY)))
        .onEnd(event => {
          offset.set(withSpring(0, SPRINGS.sheet));
          if (event.translationY > DISMISS_DRAG_DISTANCE) {
            onClose();
          }
        }),
    [offset, onClose],
  );
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.value / height }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      style={[styles.overlay, !isOpen && styles.closingOverlay]}
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable role="button" aria-label="Dismiss" style={StyleSheet.absoluteFill} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.keyboardArea, !isOpen && styles.closingOverlay]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <AppText variant="sheetTitle" role="heading" align="center" numberOfLines={3}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <FormScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: footer ? SPACING.card : bottomPadding }]}
          >
            {message ? (
              <AppText align="center" style={styles.message}>
                {message}
              </AppText>
            ) : null}
            {children}
          </FormScrollView>
          {footer ? (
            <View style={[styles.content, styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  closingOverlay: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.scrim },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: SIZES.border,
    borderBottomWidth: 0,
    borderColor: COLORS.cardBorder,
    backgroundColor: COLORS.sheet,
  },
  header: {
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 12,
    paddingBottom: SPACING.gapSmall,
  },
  handle: { width: 40, height: 4, borderRadius: RADII.round, backgroundColor: COLORS.track },
  content: { gap: SPACING.card, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gapLarge },
  footer: { borderTopWidth: SIZES.border, borderTopColor: COLORS.cardBorder },
  message: { marginTop: -SPACING.gapLarge },
});

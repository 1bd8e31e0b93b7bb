import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES, SPACING } from '../constants/theme';
import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  header?: ReactNode;
  /** The opaque bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** False gives the children the whole area, without padding, for content that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

/** The frame of every screen outside the tabs. */
export function Screen({ header, footer, scrolls = true, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const footerInset = footer ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: footerInset }]}>
      {/* The view measures itself relative to the padded parent, which starts at the top of the window. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {header}
        {scrolls ? (
          <FormScrollView
            keyboardDismissMode="on-drag"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: SPACING.section + insets.bottom - footerInset },
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.screen },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.section, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.gap },
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 12,
    paddingBottom: SPACING.gap,
    borderTopWidth: SIZES.border,
    borderTopColor: COLORS.input,
    backgroundColor: COLORS.screen,
  },
});

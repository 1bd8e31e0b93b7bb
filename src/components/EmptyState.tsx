import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TONES, type Tone } from '../constants/theme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';

interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step; usually one button. */
  children?: ReactNode;
}

/** An icon, a title and one line, centered in the available space. Also used for errors and results. */
export function EmptyState({
  icon: Icon,
  tone = 'neutral',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { fill, border, text } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.iconFrame, { backgroundColor: fill, borderColor: border }]}>
        <Icon size={28} color={text} strokeWidth={1.75} />
      </View>
      <AppText variant="sheetTitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center" color={COLORS.textMuted} style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.section,
  },
  iconFrame: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.gap,
    borderRadius: RADII.round,
    borderWidth: SIZES.border,
  },
  message: { maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: SPACING.gapLarge, marginTop: 12 },
});

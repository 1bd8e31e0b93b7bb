import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

interface CountdownLayoutProps {
  title: string;
  subtitle: string;
  /** A `ProgressRing`, and anything under it. */
  children: ReactNode;
}

export function CountdownLayout({ title, subtitle, children }: CountdownLayoutProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.content}>
      <View style={styles.texts}>
        <AppText variant="sheetTitle" role="heading" align="center">
          {title}
        </AppText>
        <AppText align="center">{subtitle}</AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 36, paddingBottom: 2 * SPACING.section },
  texts: { gap: SPACING.gapSmall },
});

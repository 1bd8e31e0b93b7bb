import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title ? (
        <AppText variant="overline" role="heading">
          {title}
        </AppText>
      ) : null}
      {children}
      {footnote ? <AppText variant="caption">{footnote}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.gap },
});

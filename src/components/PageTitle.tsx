import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  /** Shown after the subtitle, or below it when there is no room. */
  accessory?: ReactNode;
}

export function PageTitle({ title, subtitle, accessory }: PageTitleProps): ReactElement {
  return (
    <View style={styles.texts}>
      <AppText variant="pageTitle" role="heading">
        {title}
      </AppText>
      {subtitle ? (
        <View style={styles.subtitleRow}>
          <AppText style={styles.subtitle}>{subtitle}</AppText>
          {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 4 },
  subtitleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.gapLarge },
  subtitle: { flexGrow: 1, flexShrink: 1 },
  accessory: { marginVertical: -SPACING.gap },
});

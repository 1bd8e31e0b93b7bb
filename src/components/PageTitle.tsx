import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  /** Shown at the trailing edge, or below when the title leaves no room. */
  accessory?: ReactNode;
}

export function PageTitle({ title, subtitle, accessory }: PageTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="pageTitle" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText>{subtitle}</AppText> : null}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.gap },
  texts: { flexGrow: 1, flexShrink: 1, gap: 4 },
});

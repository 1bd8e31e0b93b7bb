import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

/** The report extension stops at Dynamic Type's xxxLarge, and the app's charts match it. */
export const CHART_MAX_SCALE = 1.35;

interface FigureProps {
  caption: string;
  value: string;
}

export function Figure({ caption, value }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${caption}: ${value}`} style={styles.figure}>
      <AppText variant="caption" maxScale={CHART_MAX_SCALE}>
        {caption}
      </AppText>
      <AppText variant="sheetTitle" maxScale={1} numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 4 },
  value: { fontSize: 28, lineHeight: 34, fontWeight: '300' },
});

import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES } from '../constants/theme';
import { Card } from './Card';

interface ListCardProps {
  children: ReactNode;
}

/** A card with a divider between its rows. */
export function ListCard({ children }: ListCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: SIZES.border, borderTopColor: COLORS.cardBorder },
});

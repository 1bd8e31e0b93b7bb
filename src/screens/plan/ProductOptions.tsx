import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CheckMark } from '../../components/CheckMark';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../constants/theme';
import type { PlanProduct } from '../../types/plan';
import { formatPrice, PERIOD_NAMES } from './productText';

interface ProductOptionsProps {
  products: PlanProduct[];
  selectedId?: string;
  disabled: boolean;
  onSelect(productId: string): void;
}

export function ProductOptions({
  products,
  selectedId,
  disabled,
  onSelect,
}: ProductOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Billing period" style={styles.options}>
      {products.map(product => {
        const isSelected = product.id === selectedId;
        return (
          <Touchable
            key={product.id}
            label={`${PERIOD_NAMES[product.period]}, ${formatPrice(product)}`}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => onSelect(product.id)}
          >
            <CheckMark isChecked={isSelected} />
            <View style={styles.texts}>
              <AppText variant="row">{PERIOD_NAMES[product.period]}</AppText>
              <AppText variant="row" color={isSelected ? COLORS.text : COLORS.textMuted}>
                {formatPrice(product)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Holds the options' space until the store responds. */
export function ProductOptionsSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading prices" style={styles.options}>
      {Object.keys(PERIOD_NAMES).map(period => (
        <View key={period} style={styles.option}>
          <CheckMark isChecked={false} />
          <View style={styles.texts}>
            <View style={styles.skeletonText} />
            <View style={styles.skeletonText} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.gapLarge },
  option: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gapLarge,
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: COLORS.cardBorder,
    backgroundColor: COLORS.card,
  },
  selectedOption: { borderColor: COLORS.accentText, backgroundColor: TONES.success.fill },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.section,
  },
  skeletonText: { width: 80, height: 14, borderRadius: RADII.round, backgroundColor: COLORS.chip },
});

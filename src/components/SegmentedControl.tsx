import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES } from '../constants/theme';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  /** A segment with an icon shows only the icon. */
  segments: readonly { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(({ value: segmentValue, label: segmentLabel, icon: Icon }) => {
        const isSelected = segmentValue === value;
        const color = isSelected ? COLORS.text : COLORS.textFaint;
        return (
          <Touchable
            key={segmentLabel}
            label={segmentLabel}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(segmentValue)}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {Icon ? (
                <Icon size={18} color={color} />
              ) : (
                <AppText variant="label" color={color} align="center" maxScale={1.4}>
                  {segmentLabel}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderRadius: RADII.control,
    backgroundColor: COLORS.input,
  },
  target: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: 4 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.segment,
    borderWidth: SIZES.border,
    borderColor: COLORS.transparent,
  },
  selectedSegment: { borderColor: COLORS.accentText },
});

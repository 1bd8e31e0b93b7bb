import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { MOODS } from '../../domain/insights/checkIn';
import type { Mood } from '../../types/insights';
import { MOOD_OPTIONS } from './checkInOptions';

const TITLE = 'How did it feel?';

interface MoodFieldProps {
  value: Mood | null;
  error?: string | false;
  onChange(mood: Mood): void;
}

export function MoodField({ value, error, onChange }: MoodFieldProps): ReactElement {
  return (
    <Section title={TITLE}>
      <View role="radiogroup" aria-label={TITLE} style={styles.row}>
        {MOODS.map(mood => {
          const { label, icon: Icon } = MOOD_OPTIONS[mood];
          const isSelected = mood === value;
          const color = isSelected ? COLORS.accentText : COLORS.textMuted;
          return (
            <Touchable
              key={mood}
              label={`${label}, ${mood} of ${MOODS.length}`}
              role="radio"
              aria-checked={isSelected}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => onChange(mood)}
            >
              <Icon size={26} color={color} strokeWidth={1.6} />
              <AppText variant="caption" color={color} maxScale={1.2} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gapSmall },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.cardBorder,
    backgroundColor: COLORS.card,
  },
  selectedOption: { borderColor: COLORS.accentText, backgroundColor: COLORS.accentSelected },
});

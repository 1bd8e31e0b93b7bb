import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/Section';
import { SPACING } from '../../constants/theme';
import { CHECK_IN_CHANGES } from '../../domain/insights/checkIn';
import type { CheckInChange } from '../../types/insights';
import { CHANGE_OPTIONS } from './checkInOptions';

interface ChangesFieldProps {
  value: CheckInChange[];
  onChange(changes: CheckInChange[]): void;
}

export function ChangesField({ value, onChange }: ChangesFieldProps): ReactElement {
  const handleToggle = (toggledChange: CheckInChange) =>
    onChange(CHECK_IN_CHANGES.filter(change => value.includes(change) !== (change === toggledChange)));

  return (
    <Section title="What to change">
      <View style={styles.chips}>
        {CHECK_IN_CHANGES.map(change => (
          <Chip
            key={change}
            label={CHANGE_OPTIONS[change].label}
            role="checkbox"
            isSelected={value.includes(change)}
            onPress={() => handleToggle(change)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, marginVertical: -4 },
});

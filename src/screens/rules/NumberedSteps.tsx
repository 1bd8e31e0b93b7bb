import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { COLORS, RADII } from '../../constants/theme';

interface NumberedStepsProps {
  steps: string[];
}

export function NumberedSteps({ steps }: NumberedStepsProps): ReactElement {
  return (
    <ListCard>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="label" maxScale={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText color={COLORS.textSecondary} style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: COLORS.chip,
  },
  text: { flex: 1 },
});

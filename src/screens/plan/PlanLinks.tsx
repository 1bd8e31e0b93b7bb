import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { COLORS } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const LINK_APPEARANCE = { variant: 'label', color: COLORS.textSecondary } as const;

interface PlanLinksProps {
  restore?: { label: string; disabled: boolean; onPress(): void };
}

export function PlanLinks({ restore }: PlanLinksProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.links}>
      {restore && <TextButton {...LINK_APPEARANCE} {...restore} />}
      <TextButton
        {...LINK_APPEARANCE}
        label="Terms"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <TextButton
        {...LINK_APPEARANCE}
        label="Privacy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', gap: 28, marginTop: -12, marginBottom: -8 },
});

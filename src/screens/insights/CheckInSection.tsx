import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { COLORS, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { queryCheckIns } from '../../store/insights/queries';
import type { LocalDate } from '../../types/time';
import { CheckInRow } from './CheckInRow';
import { QueryFailure } from './QueryFailure';
import { useInsightsQuery } from './useInsightsQuery';

const VISIBLE_COUNT = 3;

interface CheckInSectionProps {
  today: LocalDate;
}

export function CheckInSection({ today }: CheckInSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: checkIns, hasFailed, retry } = useInsightsQuery(queryCheckIns, VISIBLE_COUNT + 1);
  const handleAdd = () => navigation.navigate('CheckIn');

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="button" role="heading" style={styles.title}>
          Check-ins
        </AppText>
        <IconButton label="Add check-in" icon={Plus} color={COLORS.accentText} onPress={handleAdd} />
      </View>
      {hasFailed && <QueryFailure subject="Your check-ins" onRetry={retry} />}
      {!hasFailed && checkIns && (
        <ListCard>
          {checkIns.length === 0 && (
            <ListRow
              icon={NotebookPen}
              title="Write your first check-in"
              subtitle="A minute a week to note how it went, and what to change."
              onPress={handleAdd}
            />
          )}
          {checkIns.slice(0, VISIBLE_COUNT).map(checkIn => (
            <CheckInRow key={checkIn.id} checkIn={checkIn} today={today} />
          ))}
          {checkIns.length > VISIBLE_COUNT && (
            <ListRow title="All check-ins" onPress={() => navigation.navigate('CheckInList')} />
          )}
        </ListCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -SPACING.gapLarge },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.gap },
  title: { flex: 1 },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { TabScreen } from '../../components/TabScreen';
import { COLORS, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { refreshCalmDays } from '../../store/insights/refreshCalmDays';
import { selectBestStreak, selectFirstDate, selectIsCheckInOffered } from '../../store/insights/selectors';
import type { LocalDate } from '../../types/time';
import { formatCount } from '../../utils/formatCount';
import { CalendarCard } from './CalendarCard';
import { CheckInSection } from './CheckInSection';
import { DaySheet } from './DaySheet';
import { useReviewPrompt } from './useReviewPrompt';
import { WeekSection } from './WeekSection';

export function InsightsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const firstDate = useClockSelector(selectFirstDate);
  const isCheckInOffered = useClockSelector(selectIsCheckInOffered);
  const bestStreak = useClockSelector(selectBestStreak);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const hasRefreshFailed = useAppSelector(state => state.insights.hasRefreshFailed);
  const lacksToday = useAppSelector(state => (state.insights.recordedRange?.lastDate ?? '') < today);
  const cancelReviewPrompt = useReviewPrompt(selectedDate === null);

  // Midnight can pass while the app stays in the foreground.
  useEffect(() => {
    if (lacksToday) {
      dispatch(refreshCalmDays());
    }
  }, [dispatch, lacksToday]);

  return (
    <TabScreen>
      <View style={styles.content} onTouchStart={cancelReviewPrompt}>
        <PageTitle
          title="Insights"
          subtitle={bestStreak ? `Best streak: ${formatCount(bestStreak, 'day')}` : 'One calm day at a time.'}
        />
        {hasRefreshFailed && (
          <Notice
            tone="warning"
            icon={CircleAlert}
            message="Your latest days couldn’t be added. Check that your iPhone has free storage."
            link={{ label: 'Try again', onPress: () => dispatch(refreshCalmDays()) }}
          />
        )}
        {isCheckInOffered && (
          <ListCard>
            <ListRow
              title="How was last week?"
              subtitle="Weekly check-in"
              accessory={<Plus size={22} color={COLORS.accentText} />}
              onPress={() => navigation.navigate('CheckIn')}
            />
          </ListCard>
        )}
        <CalendarCard firstDate={firstDate} today={today} onDayPress={setSelectedDate} />
        <WeekSection firstDate={firstDate} today={today} />
        <CheckInSection today={today} />
      </View>
      <DaySheet date={selectedDate} today={today} onClose={() => setSelectedDate(null)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.section },
});

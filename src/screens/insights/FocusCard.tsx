import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { WeeklyChart } from '../../components/insights/WeeklyChart';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { countDaysBetween, getWeekRange, getWeekStart, listDates } from '../../domain/insights/calendar';
import { sumTotal } from '../../domain/insights/calmDay';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { CalmDay } from '../../types/insights';
import type { LocalDate } from '../../types/time';
import { formatMinutes } from '../../utils/formatTime';

const CAPTION = 'Focus, in total';

interface FocusCardProps {
  weekStart: LocalDate;
  /** Undefined while loading. */
  days: CalmDay[] | undefined;
  today: LocalDate;
}

export function FocusCard({ weekStart, days, today }: FocusCardProps): ReactElement {
  const navigation = useAppNavigation();
  if (!days) {
    return (
      <Card>
        <WeeklyChart caption={CAPTION} value=" " />
      </Card>
    );
  }

  const totalMinutes = sumTotal(days, 'focusMinutes');
  if (totalMinutes === 0 && weekStart === getWeekStart(today)) {
    return (
      <ListCard>
        <ListRow
          icon={Timer}
          title="Make time for one thing"
          subtitle="Start a Focus, and this week’s minutes will be charted here."
          onPress={() => navigation.navigate('Focus')}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <WeeklyChart
        caption={CAPTION}
        value={totalMinutes > 0 ? formatMinutes(totalMinutes) : 'None that week'}
        dailyMinutes={listDates(getWeekRange(weekStart)).map(
          date => days.find(day => day.date === date)?.focusMinutes ?? 0,
        )}
        todayIndex={countDaysBetween(weekStart, today)}
      />
    </Card>
  );
}

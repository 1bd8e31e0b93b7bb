import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { WeeklyChart } from '../../components/insights/WeeklyChart';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectRulesSettings } from '../../store/rules/selectors';
import type { LocalDate } from '../../types/time';
import { getInstantAt } from '../../utils/localTime';

interface ScreenTimeCardProps {
  weekStart: LocalDate;
}

export function ScreenTimeCard({ weekStart }: ScreenTimeCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { clock, views } = useServices();
  const hasPermission = useAppSelector(state => selectRulesSettings(state).screenTimeAuth === 'approved');

  if (!hasPermission) {
    return (
      <ListCard>
        <ListRow
          icon={ChartNoAxesColumn}
          title="See your screen time"
          subtitle="Allow Screen Time to chart it here. It’s free, and stays on your iPhone."
          onPress={() => navigation.navigate('Permission', { returnsOnApproval: true })}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <View>
        {/* The report can be slow or blank. Its opaque background covers this placeholder. */}
        <View aria-hidden>
          <WeeklyChart caption="Screen time, daily average" value="Waiting for iOS…" />
        </View>
        <views.UsageChart
          weekStartsAt={getInstantAt(weekStart, 0, clock.getTimeZone())}
          style={styles.report}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The report is drawn by another process, which would take the touches that scroll the screen.
  report: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getWeekStart } from '../../domain/insights/calendar';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { queryCheckIn } from '../../store/insights/queries';
import type { CheckInChange } from '../../types/insights';
import { CheckInForm } from './CheckInForm';
import { CheckInSaved } from './CheckInSaved';
import { QueryFailure } from './QueryFailure';
import { useInsightsQuery } from './useInsightsQuery';

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactElement {
  const today = useToday();
  // Fixed at opening, so that a draft begun on Sunday stays in its week after midnight.
  const [weekStart] = useState(route.params?.weekStart ?? getWeekStart(today));
  const [savedChanges, setSavedChanges] = useState<CheckInChange[] | null>(null);
  const { data: checkIn, hasFailed, retry } = useInsightsQuery(queryCheckIn, weekStart);

  if (savedChanges) {
    return <CheckInSaved changes={savedChanges} />;
  }
  if (checkIn === undefined) {
    return (
      <Screen header={<ScreenHeader />}>
        {hasFailed && <QueryFailure subject="Your check-in" onRetry={retry} />}
      </Screen>
    );
  }
  return <CheckInForm weekStart={weekStart} checkIn={checkIn} onSaved={setSavedChanges} />;
}

import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectCurrentStreak } from '../../store/insights/selectors';
import { formatCount } from '../../utils/formatCount';

export function StreakChip(): ReactElement {
  const navigation = useAppNavigation();
  const streak = useClockSelector(selectCurrentStreak);
  return (
    <Chip
      label={streak > 0 ? formatCount(streak, 'calm day') : 'Fresh start'}
      icon={Leaf}
      isSelected={streak > 0}
      onPress={() => navigation.navigate('Tabs', { screen: 'Insights' })}
    />
  );
}

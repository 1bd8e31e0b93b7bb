import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useFormatTime } from '../../hooks/useFormatTime';
import {
  selectBorrowAvailability,
  selectBorrowSettings,
  selectRemainingBorrowCount,
} from '../../store/borrow/selectors';
import { selectDefaultFocusMinutes, selectFocusStatus } from '../../store/focus/selectors';
import { formatMinutes } from '../../utils/formatTime';
import { ActionTile } from './ActionTile';

export function ActionTiles(): ReactElement {
  const navigation = useAppNavigation();
  const formatTime = useFormatTime();

  const focusDetail = useClockSelector((state, now) => {
    const focus = selectFocusStatus(state, now);
    switch (focus.status) {
      case 'idle':
        return formatMinutes(selectDefaultFocusMinutes(state));
      case 'running':
        return `Until ${formatTime(focus.session.endsAt)}`;
      case 'paused':
        return 'Paused';
      case 'completed':
        return 'Complete';
    }
  });

  const borrowDetail = useClockSelector((state, now, timeZone) => {
    const availability = selectBorrowAvailability(state, now, timeZone);
    switch (availability.status) {
      case 'protectionInactive':
        return 'For blocked apps';
      case 'focusRunning':
        return 'After Focus';
      case 'grantActive':
        return `Open until ${formatTime(availability.grant.endsAt)}`;
      case 'cooldownActive':
        return `Again at ${formatTime(availability.availableAt)}`;
      default: {
        const { dailyCount } = selectBorrowSettings(state);
        return dailyCount === 0
          ? 'Off'
          : `${selectRemainingBorrowCount(state, now, timeZone)} of ${dailyCount} left today`;
      }
    }
  });

  return (
    <View style={styles.row}>
      <ActionTile
        title="Focus"
        detail={focusDetail}
        icon={Timer}
        isPrimary
        onPress={() => navigation.navigate('Focus')}
      />
      <ActionTile
        title="Borrow"
        detail={borrowDetail}
        icon={Hourglass}
        onPress={() => navigation.navigate('Borrow')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gapLarge },
});

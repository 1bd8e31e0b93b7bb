import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING, TONES } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useServices } from '../../hooks/useServices';
import { navigationRequested } from '../../store/app/slice';
import { selectStatusLine } from '../../store/rules/selectors';
import { formatEndTime } from '../../utils/formatEndTime';
import { formatLocalDate } from '../../utils/formatTime';
import { getLocalDate } from '../../utils/localTime';
import { describeStatusLine } from './describeStatusLine';

/** What matters now, above the tab bar. A press opens the screen that can change it. */
export function StatusCapsule(): ReactElement {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const formatTime = useFormatTime();
  const {
    text,
    icon: Icon,
    tone,
    route,
  } = useClockSelector(
    (state, now, timeZone) =>
      describeStatusLine(selectStatusLine(state, now, timeZone), {
        formatUpcoming: instant => formatEndTime(instant, now, timeZone, clock.uses24HourClock()),
        formatPast(instant) {
          const date = getLocalDate(instant, timeZone);
          return date === getLocalDate(now, timeZone) ? formatTime(instant) : formatLocalDate(date, 'd MMM');
        },
      }),
    isEqual,
  );
  const colors = TONES[tone];

  return (
    <Touchable
      label={text}
      style={[styles.capsule, { backgroundColor: colors.fill, borderColor: colors.border }]}
      onPress={() => dispatch(navigationRequested(route))}
    >
      <Icon size={16} color={colors.text} />
      <AppText variant="label" color={colors.text} maxScale={1.3} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  capsule: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 4,
    borderRadius: RADII.tabBar,
    borderWidth: SIZES.border,
  },
  text: { flexShrink: 1 },
});

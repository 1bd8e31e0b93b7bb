import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { formatViolation } from '../../../components/rules/selectionText';
import { Toggle } from '../../../components/Toggle';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useIsLargeText } from '../../../hooks/useFontScale';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useGuardedCommand } from '../../../hooks/useGuardedCommand';
import { useServices } from '../../../hooks/useServices';
import { toastRequested } from '../../../store/app/slice';
import { setRuleEnabled } from '../../../store/rules/commands';
import { selectRuleStatus } from '../../../store/rules/selectors';
import { describeRuleStatus, getSummaryParts, type Rule } from './ruleText';

interface RuleRowProps {
  rule: Rule;
}

export function RuleRow({ rule }: RuleRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const dispatchGuarded = useGuardedCommand();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const status = useClockSelector((state, now, timeZone) => selectRuleStatus(state, now, timeZone, rule.id));
  const summaryParts = getSummaryParts(rule, useServices().clock.uses24HourClock());
  const statusNote = describeRuleStatus(rule, status, useFormatTime());
  const badgeLabel = status.status === 'inactive' ? 'Inactive' : null;

  const handleOpen = () =>
    'days' in rule
      ? navigation.navigate('TimeBlockEditor', { timeBlockId: rule.id })
      : navigation.navigate('DailyLimitEditor', { dailyLimitId: rule.id });

  const handleToggle = async (enabled: boolean) => {
    const result = await dispatchGuarded(setRuleEnabled(rule.id, enabled));
    if (result.status === 'limitExceeded') {
      dispatch(toastRequested(formatViolation(result.violation)));
    }
  };

  return (
    <View style={styles.row}>
      <Touchable
        label={rule.name}
        accessibilityHint={[...summaryParts, statusNote?.text, badgeLabel].filter(Boolean).join('. ')}
        style={[styles.content, isLargeText && styles.stackedContent]}
        onPress={handleOpen}
      >
        <View style={styles.texts}>
          <AppText variant="row">{rule.name}</AppText>
          {/* Separate texts wrap between the parts, never inside a time range. */}
          <View style={styles.summary}>
            {summaryParts.map((part, index) => (
              <AppText key={part} variant="caption">
                {index < summaryParts.length - 1 ? `${part} ·` : part}
              </AppText>
            ))}
          </View>
          {statusNote && (
            <AppText variant="caption" color={statusNote.color}>
              {statusNote.text}
            </AppText>
          )}
        </View>
        {badgeLabel && <Badge label={badgeLabel} />}
      </Touchable>
      <Toggle label={rule.name} isOn={rule.enabled} onChange={handleToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gapLarge },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gapSmall,
    paddingVertical: SPACING.gapLarge,
  },
  stackedContent: { flexDirection: 'column', alignItems: 'flex-start' },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  texts: { flexShrink: 1, maxWidth: '100%', gap: 1 },
});

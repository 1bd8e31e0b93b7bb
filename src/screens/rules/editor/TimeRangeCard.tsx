import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { COLORS, SPACING } from '../../../constants/theme';
import { endsOnNextDay } from '../../../domain/rules/blockWindow';
import { getBlockMinutes } from '../../../domain/rules/schemas';
import { useServices } from '../../../hooks/useServices';
import type { TimeBlockDraft } from '../../../types/rules';
import { DayTimeline } from './DayTimeline';
import { TimeButton } from './TimeButton';

const PICKER_LABELS = { startMinute: 'Start time', endMinute: 'End time' };

type Edge = keyof typeof PICKER_LABELS;

interface TimeRangeCardProps {
  block: TimeBlockDraft;
  onChange(changes: Partial<Record<Edge, number>>): void;
}

export function TimeRangeCard({ block, onChange }: TimeRangeCardProps): ReactElement {
  const { TimePicker } = useServices().views;
  const [expandedEdge, setExpandedEdge] = useState<Edge | null>(null);
  const durationMinutes = getBlockMinutes(block.startMinute, block.endMinute);

  const getButtonProps = (edge: Edge) => ({
    minuteOfDay: block[edge],
    isExpanded: edge === expandedEdge,
    onPress() {
      Keyboard.dismiss();
      setExpandedEdge(edge === expandedEdge ? null : edge);
    },
  });

  return (
    <Card style={styles.card}>
      <View style={styles.times}>
        <TimeButton label="From" {...getButtonProps('startMinute')} />
        <View style={styles.arrow}>
          <ArrowRight size={18} color={COLORS.textFaint} />
        </View>
        <TimeButton
          label={endsOnNextDay(block) ? 'Until, next day' : 'Until'}
          isTrailing
          {...getButtonProps('endMinute')}
        />
      </View>
      <DayTimeline startMinute={block.startMinute} durationMinutes={durationMinutes} />
      {expandedEdge && (
        <TimePicker
          key={expandedEdge}
          accessibilityLabel={PICKER_LABELS[expandedEdge]}
          minuteOfDay={block[expandedEdge]}
          onChange={minuteOfDay => onChange({ [expandedEdge]: minuteOfDay })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gapLarge },
  times: { flexDirection: 'row', alignItems: 'flex-end' },
  arrow: { paddingBottom: 17 },
});

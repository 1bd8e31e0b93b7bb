import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { formatLocalDate } from '../../utils/formatTime';

interface WidgetDateLineProps {
  style: StyleProp<TextStyle>;
}

export function WidgetDateLine({ style }: WidgetDateLineProps): ReactElement {
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.date, style]}>
      {formatLocalDate(useToday(), 'EEEE d MMMM')}
    </Text>
  );
}

const styles = StyleSheet.create({
  date: { opacity: 0.6 },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { COLORS } from '../../constants/theme';

interface PagerProps {
  title: string;
  unit: 'month' | 'week';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: -1 | 1): void;
}

export function Pager({ title, unit, hasPrevious, hasNext, onStep }: PagerProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="button" role="heading" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        label={`Previous ${unit}`}
        icon={ChevronLeft}
        color={COLORS.textMuted}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        label={`Next ${unit}`}
        icon={ChevronRight}
        color={COLORS.textMuted}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -8 },
  title: { flex: 1 },
});

import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { COLORS } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useFormatTime } from '../../hooks/useFormatTime';
import type { Breach } from '../../types/rules';
import { formatMinutes } from '../../utils/formatTime';

interface BreachRowProps {
  breach: Breach;
  onDismiss(): void;
}

export function BreachRow({ breach, onDismiss }: BreachRowProps): ReactElement {
  const formatTime = useFormatTime();
  const isLargeText = useIsLargeText();
  const { limitName, limitMinutes, occurredAt, isDismissed } = breach;
  const dismissButton = !isDismissed && <TextButton label="Not right?" onPress={onDismiss} />;

  return (
    <>
      <ListRow
        icon={Gauge}
        title={limitName ?? 'A deleted limit'}
        titleColor={isDismissed ? COLORS.textMuted : undefined}
        subtitle={`${formatTime(occurredAt)} · ${formatMinutes(limitMinutes)} limit${isDismissed ? ', dismissed' : ''}`}
        control={!isLargeText && dismissButton}
      />
      {isLargeText && dismissButton}
    </>
  );
}

import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CheckMark } from '../../components/CheckMark';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import type { BorrowableApp } from '../../domain/borrow/borrowAvailability';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useServices } from '../../hooks/useServices';

interface BorrowableAppRowProps {
  app: BorrowableApp;
  rowNumber: number;
  isSelected: boolean;
  onSelect(): void;
}

export function BorrowableAppRow({
  app,
  rowNumber,
  isSelected,
  onSelect,
}: BorrowableAppRowProps): ReactElement {
  const { TokenLabel } = useServices().views;
  const formatTime = useFormatTime();
  const blockDetail = app.endsAt === null ? 'all week' : `until ${formatTime(app.endsAt)}`;

  // JavaScript cannot read the app's name, so VoiceOver reads the native label and then the radio button.
  return (
    <Pressable accessible={false} tabIndex={-1} style={styles.row} onPress={onSelect}>
      <View style={styles.texts}>
        <TokenLabel token={app.appToken} kind="application" style={styles.appLabel} />
        <AppText variant="caption" style={styles.detail}>
          {app.name}, {app.source === 'dailyLimit' ? 'limit reached' : blockDetail}
        </AppText>
      </View>
      <Touchable
        label={`Choose app ${rowNumber}`}
        role="radio"
        aria-checked={isSelected}
        hitSlop={10}
        onPress={onSelect}
      >
        <CheckMark isChecked={isSelected} />
      </Touchable>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gapLarge,
    paddingVertical: SPACING.gapLarge,
  },
  texts: { flex: 1 },
  appLabel: { width: '100%', height: 28 },
  detail: { marginLeft: 38 },
});

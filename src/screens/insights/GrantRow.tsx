import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SIZES, SPACING } from '../../constants/theme';
import { MINUTE_MS } from '../../constants/time';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useServices } from '../../hooks/useServices';
import type { BorrowGrant } from '../../types/borrow';
import { formatMinutes } from '../../utils/formatTime';

interface GrantRowProps {
  grant: BorrowGrant;
}

export function GrantRow({ grant }: GrantRowProps): ReactElement {
  const { TokenLabel } = useServices().views;
  const formatTime = useFormatTime();
  const minutes = Math.max(1, Math.round((grant.endsAt - grant.startedAt) / MINUTE_MS));

  return (
    <View style={styles.row}>
      <TokenLabel token={grant.appToken} kind="application" style={styles.appLabel} />
      <AppText variant="caption" maxScale={1.4}>
        {formatTime(grant.startedAt)} · {formatMinutes(minutes)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.gapSmall },
  appLabel: { flex: 1, height: SIZES.touchTarget },
});

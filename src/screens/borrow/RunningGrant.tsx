import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CountdownLayout } from '../../components/CountdownLayout';
import { CountdownRing } from '../../components/CountdownRing';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import { SECOND_MS } from '../../constants/time';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useServices } from '../../hooks/useServices';
import { endBorrow } from '../../store/borrow/commands';
import type { BorrowGrant } from '../../types/borrow';

interface RunningGrantProps {
  header: ReactNode;
  grant: BorrowGrant;
}

export function RunningGrant({ header, grant }: RunningGrantProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatTime = useFormatTime();
  const { TokenLabel } = useServices().views;

  return (
    <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <CountdownLayout
        title="It’s open"
        subtitle={`It blocks again by itself at ${formatTime(grant.endsAt)}.`}
      >
        <CountdownRing
          totalSeconds={Math.floor((grant.endsAt - grant.startedAt) / SECOND_MS)}
          getRemainingSeconds={now => Math.ceil((grant.endsAt - now) / SECOND_MS)}
        />
        <Card style={styles.appCard}>
          <TokenLabel token={grant.appToken} kind="application" style={styles.appLabel} />
          {/* Not in the bottom bar, where it would receive the second tap of a double tap on Borrow. */}
          <TextButton label="End now" onPress={() => dispatch(endBorrow())} />
        </Card>
      </CountdownLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gapLarge,
    paddingVertical: SPACING.gapSmall,
  },
  appLabel: { flex: 1, height: 36 },
});

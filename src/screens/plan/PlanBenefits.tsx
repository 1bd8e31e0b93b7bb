import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { COLORS } from '../../constants/theme';

const BENEFITS = [
  { icon: ShieldCheck, label: 'Time blocks and daily limits' },
  { icon: Timer, label: 'Focus that blocks apps' },
  { icon: Hourglass, label: 'Borrow a few minutes' },
  { icon: LockKeyhole, label: 'A delay before rules change' },
  { icon: Globe, label: 'Choose how social apps open' },
];

export function PlanBenefits(): ReactElement {
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ icon: Icon, label }) => (
        <View key={label} style={styles.row}>
          <Icon size={20} color={COLORS.accentText} strokeWidth={1.75} />
          <AppText variant="row" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});

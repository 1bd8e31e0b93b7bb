import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { COLORS, TONES } from '../../constants/theme';
import type { PlanStatus } from '../../domain/plan/plan';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectPlanStatus } from '../../store/plan/selectors';
import { selectPermissionStatus, type PermissionStatus } from '../../store/rules/selectors';

interface RowState {
  subtitle: string;
  subtitleColor?: string;
}

const PLAN_STATES: Record<PlanStatus['status'], RowState> = {
  free: { subtitle: 'Free. Blocking needs the plan' },
  active: { subtitle: 'Active', subtitleColor: COLORS.accentText },
  expired: { subtitle: 'Ended. Your rules are kept', subtitleColor: TONES.warning.text },
};

const PERMISSION_STATES: Record<PermissionStatus, RowState> = {
  notDetermined: { subtitle: 'Needed only for blocking' },
  checking: { subtitle: 'Checking…' },
  approved: { subtitle: 'Allowed', subtitleColor: COLORS.accentText },
  denied: { subtitle: 'Not allowed', subtitleColor: TONES.warning.text },
  permissionRevoked: { subtitle: 'Turned off in Settings', subtitleColor: TONES.warning.text },
  newPhone: { subtitle: 'Needed again on this iPhone', subtitleColor: TONES.warning.text },
};

export function ProtectionSection(): ReactElement {
  const navigation = useAppNavigation();
  const planStatus = useClockSelector((state, now) => selectPlanStatus(state, now).status);
  const permissionStatus = useAppSelector(selectPermissionStatus);

  return (
    <Section title="Protection">
      <ListCard>
        <ListRow
          title="Plan"
          icon={ShieldCheck}
          {...PLAN_STATES[planStatus]}
          onPress={() => navigation.navigate('Plan')}
        />
        <ListRow
          title="Screen Time permission"
          icon={Hourglass}
          {...PERMISSION_STATES[permissionStatus]}
          onPress={() => navigation.navigate('Permission')}
        />
      </ListCard>
    </Section>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Timer from 'lucide-react-native/icons/timer';
import { getRemedy } from '../../components/rules/getRemedy';
import type { Tone } from '../../constants/theme';
import type { InactiveReason } from '../../domain/rules/protectionStatus';
import type { StatusLine } from '../../domain/rules/statusLine';
import type { IconComponent } from '../../types/icon';
import type { AppRoute } from '../../types/routes';
import { formatCount } from '../../utils/formatCount';

export interface StatusDescription {
  text: string;
  icon: IconComponent;
  tone: Tone;
  route: AppRoute;
}

interface TimeFormatters {
  formatUpcoming(instant: number): string;
  formatPast(instant: number): string;
}

const RULES_TAB: AppRoute = { name: 'Tabs', params: { screen: 'Rules' } };

const REASON_TEXTS: Record<InactiveReason, string> = {
  noPlan: 'it needs the plan',
  planExpired: 'the plan ended',
  permissionNeeded: 'it needs Screen Time',
  permissionDenied: 'Screen Time was declined',
  permissionRevoked: 'Screen Time is off',
  newPhone: 'this is a new iPhone',
  masterOff: 'rules are switched off',
};

export function describeStatusLine(
  line: StatusLine,
  { formatUpcoming, formatPast }: TimeFormatters,
): StatusDescription {
  switch (line.status) {
    case 'syncFailing':
      return {
        text: 'Your last change isn’t applied yet',
        icon: ShieldAlert,
        tone: 'warning',
        route: RULES_TAB,
      };
    case 'focusRunning':
      return {
        text: `Focus until ${formatUpcoming(line.endsAt)}`,
        icon: Timer,
        tone: 'success',
        route: { name: 'Focus' },
      };
    case 'focusPaused':
      return { text: 'Focus is paused', icon: Pause, tone: 'neutral', route: { name: 'Focus' } };
    case 'borrowing':
      return {
        text: `Borrowing until ${formatUpcoming(line.endsAt)}`,
        icon: Hourglass,
        tone: 'information',
        route: { name: 'Borrow' },
      };
    case 'noRules':
      return { text: 'No rules yet', icon: Shield, tone: 'neutral', route: RULES_TAB };
    case 'inactive': {
      const sinceText = line.since === null ? '' : ` since ${formatPast(line.since)}`;
      const text = `Blocking off${sinceText}: ${REASON_TEXTS[line.reason]}`;
      return { text, icon: ShieldOff, tone: 'warning', route: getRemedy(line.reason).route };
    }
    case 'needsApps':
      return {
        text: 'Choose the apps for your rules',
        icon: ShieldAlert,
        tone: 'warning',
        route: { name: 'ChooseApps' },
      };
    case 'blockActive': {
      const text =
        line.endsAt === null ? `${line.name}, all week` : `${line.name} until ${formatUpcoming(line.endsAt)}`;
      return { text, icon: ShieldCheck, tone: 'success', route: RULES_TAB };
    }
    case 'limitReached':
      return {
        text: `${line.name}: today’s limit reached`,
        icon: ShieldCheck,
        tone: 'success',
        route: RULES_TAB,
      };
    case 'nextBlock':
      return {
        text: `Next: ${line.name}, ${formatUpcoming(line.startsAt)}`,
        icon: Clock,
        tone: 'neutral',
        route: RULES_TAB,
      };
    case 'limitsCounting':
      return {
        text: `${formatCount(line.limitCount, 'daily limit')} on`,
        icon: ShieldCheck,
        tone: 'success',
        route: RULES_TAB,
      };
    case 'allRulesOff':
      return { text: 'Every rule is switched off', icon: ShieldOff, tone: 'neutral', route: RULES_TAB };
  }
}

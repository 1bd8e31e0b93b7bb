import isEqual from 'fast-deep-equal';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Moon from 'lucide-react-native/icons/moon';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { getRemedy } from '../../components/rules/getRemedy';
import { Screen } from '../../components/Screen';
import { MINUTE_MS } from '../../constants/time';
import type { BorrowRefusal } from '../../domain/borrow/borrowAvailability';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useFormatTime } from '../../hooks/useFormatTime';
import { navigationRequested } from '../../store/app/slice';
import type { IconComponent } from '../../types/icon';
import type { AppRoute } from '../../types/routes';
import { formatMinutesInWords } from '../../utils/formatTime';

type Refusal = Exclude<BorrowRefusal, { status: 'grantActive' }>;

interface RefusalContent {
  icon: IconComponent;
  title: string;
  message: string;
  action?: { label: string; route: AppRoute };
}

interface BorrowRefusalViewProps {
  header: ReactNode;
  refusal: Refusal;
}

function describeRefusal(
  refusal: Refusal,
  now: number,
  formatTime: (instant: number) => string,
): RefusalContent {
  switch (refusal.status) {
    case 'protectionInactive': {
      const remedy = getRemedy(refusal.reason);
      const message =
        'While your rules block an app, Borrow opens it for a few minutes and then blocks it again.';
      return { icon: Lock, title: `Borrow needs ${remedy.requirement}`, message, action: remedy };
    }
    case 'focusRunning':
      return {
        icon: Timer,
        title: 'Not during Focus',
        message: `Your session ends at ${formatTime(refusal.endsAt)}. You can borrow after that.`,
        action: { label: 'Back to Focus', route: { name: 'Focus' } },
      };
    case 'nothingBlocked':
      return {
        icon: LockOpen,
        title: 'Nothing is blocked right now',
        message: 'When a time block or a daily limit closes an app, you can borrow it here.',
        action: { label: 'Go to Rules', route: { name: 'Tabs', params: { screen: 'Rules' } } },
      };
    case 'turnedOff':
      return {
        icon: CircleOff,
        title: 'Borrow is off',
        message: 'You chose no Borrows a day.',
        action: { label: 'Change Borrow settings', route: { name: 'BorrowSettings' } },
      };
    case 'dailyCountReached':
      return {
        icon: Moon,
        title: 'That’s all for today',
        message: 'You’ve used today’s Borrows. They come back at midnight.',
      };
    case 'cooldownActive':
      return {
        icon: Hourglass,
        title: `Borrow again in ${formatMinutesInWords(Math.ceil((refusal.availableAt - now) / MINUTE_MS))}`,
        message: `The break that you set between Borrows ends at ${formatTime(refusal.availableAt)}.`,
      };
  }
}

export function BorrowRefusalView({ header, refusal }: BorrowRefusalViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatTime = useFormatTime();
  const { action, ...content } = useClockSelector(
    (_state, now) => describeRefusal(refusal, now, formatTime),
    isEqual,
  );

  const footer = action ? (
    <Button label={action.label} onPress={() => dispatch(navigationRequested(action.route))} />
  ) : (
    <Button label="Done" variant="neutral" onPress={navigation.goBack} />
  );

  return (
    <Screen header={header} footer={footer}>
      <EmptyState {...content} />
    </Screen>
  );
}

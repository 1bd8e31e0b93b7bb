import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../components/Notice';

const NOTICES = {
  pending: {
    tone: 'information',
    icon: Clock,
    title: 'Waiting for approval',
    message: 'The plan starts by itself once the purchase is approved. You can close this.',
  },
  purchaseCancelled: { tone: 'neutral', icon: Info, message: 'Cancelled. You haven’t been charged.' },
  purchaseFailed: {
    tone: 'error',
    icon: CircleAlert,
    title: 'The purchase didn’t finish',
    message: 'Try again. If you were charged, tap Restore.',
  },
  restored: { tone: 'success', icon: CircleCheck, message: 'Your plan is restored.' },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    title: 'Nothing to restore',
    message: 'This Apple Account has no active plan.',
  },
  restoreCancelled: { tone: 'neutral', icon: Info, message: 'Restoring was cancelled. Nothing has changed.' },
  restoreFailed: {
    tone: 'error',
    icon: CircleAlert,
    title: 'The App Store didn’t answer',
    message: 'Nothing has changed. Try again in a moment.',
  },
  offline: {
    tone: 'warning',
    icon: WifiOff,
    title: 'No connection',
    message: 'Go online, then tap Restore again.',
  },
} as const;

export type Outcome = keyof typeof NOTICES;

interface OutcomeNoticeProps {
  outcome: Outcome;
}

/** The result of the latest purchase or restore. */
export function OutcomeNotice({ outcome }: OutcomeNoticeProps): ReactElement {
  const notice = NOTICES[outcome];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility('title' in notice ? notice.title : notice.message);
  }, [notice]);
  return <Notice {...notice} />;
}

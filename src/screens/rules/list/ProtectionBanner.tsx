import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { getRemedy } from '../../../components/rules/getRemedy';
import type { ProtectionStatus } from '../../../domain/rules/protectionStatus';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { navigationRequested } from '../../../store/app/slice';
import { selectIsSyncFailing, selectMissingSelections } from '../../../store/rules/selectors';

const BANNERS = {
  noPlan: {
    tone: 'information',
    icon: Lock,
    title: 'Blocking needs the plan',
    message: 'Your rules stay here and start as soon as the plan is on.',
  },
  planExpired: {
    tone: 'warning',
    icon: Lock,
    title: 'Your plan has ended',
    message: 'Your rules are kept, and start again when you renew.',
  },
  permissionNeeded: {
    tone: 'information',
    icon: ShieldAlert,
    title: 'Blocking needs Screen Time',
    message: 'iOS asks once before Quietline may block apps.',
  },
  permissionDenied: {
    tone: 'warning',
    icon: ShieldAlert,
    title: 'Screen Time isn’t allowed',
    message: 'Your rules can’t block anything without it.',
  },
  permissionRevoked: {
    tone: 'warning',
    icon: ShieldAlert,
    title: 'Screen Time was turned off',
    message: 'Allow it again, then choose your apps once more.',
  },
  newPhone: {
    tone: 'warning',
    icon: Smartphone,
    title: 'Set up blocking on this iPhone',
    message: 'Your rules came across. Allow Screen Time, then choose their apps again.',
  },
  needsApps: {
    tone: 'warning',
    icon: LayoutGrid,
    title: 'Some apps aren’t chosen yet',
    message: 'A rule blocks nothing until it has its apps.',
  },
} as const;

const CHOOSE_APPS_REMEDY = { label: 'Choose apps', route: { name: 'ChooseApps' } } as const;

interface ProtectionBannerProps {
  protection: ProtectionStatus;
}

/** The first thing that keeps the rules from blocking, with its remedy. */
export function ProtectionBanner({ protection }: ProtectionBannerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const isSyncFailing = useAppSelector(selectIsSyncFailing);
  const needsApps = useAppSelector(selectMissingSelections).length > 0;

  if (isSyncFailing) {
    return (
      <Notice
        tone="warning"
        icon={RefreshCw}
        title="Your last change isn’t applied yet"
        message="It’s saved, and Quietline keeps trying. Check that your iPhone has free storage."
      />
    );
  }
  const reason = protection.status === 'inactive' ? protection.reason : needsApps && 'needsApps';
  if (!reason || reason === 'masterOff') {
    return null;
  }
  const { label, route } = reason === 'needsApps' ? CHOOSE_APPS_REMEDY : getRemedy(reason);
  return (
    <Notice {...BANNERS[reason]}>
      <Button label={label} onPress={() => dispatch(navigationRequested(route))} />
    </Notice>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { KeepAvailableSheet } from '../../../components/rules/KeepAvailableSheet';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { needsAlwaysAvailableApps } from '../../../domain/rules/selections';
import type { ScreenProps } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useContinueSetup } from '../../../hooks/useContinueSetup';
import { setMasterEnabled } from '../../../store/rules/commands';
import {
  selectHasActiveRule,
  selectProtectionStatus,
  selectRulesSettings,
  selectTimeBlocks,
} from '../../../store/rules/selectors';

/** The end of the setup: blocking is on, or the one step that it still needs. */
export function SetupResultScreen({ navigation }: ScreenProps<'SetupResult'>): ReactElement {
  const dispatch = useAppDispatch();
  const continueSetup = useContinueSetup();
  const protection = useClockSelector(selectProtectionStatus);
  const hasActiveRule = useClockSelector(selectHasActiveRule);
  const timeBlocks = useAppSelector(selectTimeBlocks);
  const { alwaysAvailableTokens } = useAppSelector(selectRulesSettings);
  // "Everything else" can be saved before permission, when the question could not be asked.
  const [isQuestionOpen, setIsQuestionOpen] = useState(() =>
    timeBlocks.some(
      ({ selection }) =>
        selection.blocksEverythingElse && needsAlwaysAvailableApps(selection, alwaysAvailableTokens),
    ),
  );

  const renderResult = (result: ComponentProps<typeof EmptyState>, label: string, onPress: () => void) => (
    <Screen header={<ScreenHeader dismissKind="close" />} footer={<Button label={label} onPress={onPress} />}>
      <EmptyState {...result} />
      <KeepAvailableSheet isOpen={isQuestionOpen} onClose={() => setIsQuestionOpen(false)} />
    </Screen>
  );

  if (protection.status === 'active') {
    return renderResult(hasActiveRule ? RESULTS.blocking : RESULTS.ready, 'Done', navigation.goBack);
  }
  switch (protection.reason) {
    case 'masterOff':
      return renderResult(RESULTS.masterOff, 'Turn on all rules', () => dispatch(setMasterEnabled(true)));
    case 'noPlan':
    case 'planExpired':
      return renderResult(RESULTS.needsPlan, 'See the plan', () => navigation.replace('Plan'));
    default:
      return renderResult(RESULTS.needsPermission, 'Allow Screen Time', continueSetup);
  }
}

const RESULTS = {
  blocking: {
    icon: ShieldCheck,
    tone: 'success',
    title: 'Blocking is on',
    message: 'Your rules now start and stop by themselves, even while Quietline is closed.',
  },
  ready: {
    icon: ShieldCheck,
    tone: 'success',
    title: 'Ready to block',
    message: 'Focus can block apps now, and so can any rule that you add or turn on.',
  },
  masterOff: {
    icon: ShieldOff,
    title: 'One switch left',
    message: 'Your rules are switched off, so nothing is blocked yet.',
  },
  needsPlan: {
    icon: Lock,
    tone: 'information',
    title: 'Blocking needs the plan',
    message: 'Screen Time is ready. Your rules start as soon as the plan is on.',
  },
  needsPermission: {
    icon: ShieldOff,
    tone: 'warning',
    title: 'Screen Time was turned off',
    message: 'Allow it again to start your rules.',
  },
} as const;

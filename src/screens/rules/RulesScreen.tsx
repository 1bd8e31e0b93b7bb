import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { PageTitle } from '../../components/PageTitle';
import { UnlockRow } from '../../components/rules/UnlockRow';
import { useUnlockPhase } from '../../components/rules/useUnlockPhase';
import { Section } from '../../components/Section';
import { TabScreen } from '../../components/TabScreen';
import { ToggleRow } from '../../components/ToggleRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useGuardedCommand } from '../../hooks/useGuardedCommand';
import { setMasterEnabled } from '../../store/rules/commands';
import {
  selectDailyLimits,
  selectHasActiveRule,
  selectProtectionStatus,
  selectRulesSettings,
  selectTimeBlocks,
} from '../../store/rules/selectors';
import { AddRuleButton } from './list/AddRuleButton';
import { ProtectionBanner } from './list/ProtectionBanner';
import { ProtectionOptions } from './list/ProtectionOptions';
import { RuleRow } from './list/RuleRow';
import { describeRules } from './list/ruleText';

export function RulesScreen(): ReactElement {
  const dispatchGuarded = useGuardedCommand();
  const timeBlocks = useAppSelector(selectTimeBlocks);
  const dailyLimits = useAppSelector(selectDailyLimits);
  const { masterEnabled } = useAppSelector(selectRulesSettings);
  const protection = useClockSelector(selectProtectionStatus);
  const hasActiveRule = useClockSelector(selectHasActiveRule);
  const unlockPhase = useUnlockPhase();
  const rules = [...timeBlocks, ...dailyLimits];
  const groups = [
    { title: 'Time blocks', rules: timeBlocks },
    { title: 'Daily limits', rules: dailyLimits },
  ].filter(group => group.rules.length > 0);

  return (
    <TabScreen>
      <PageTitle title="Rules" subtitle={describeRules(rules, protection, hasActiveRule)} />
      <ProtectionBanner protection={protection} />
      {(rules.length > 0 || !masterEnabled || unlockPhase.status !== 'off') && (
        <ListCard>
          <ToggleRow
            title="All rules"
            isOn={masterEnabled}
            onChange={isOn => dispatchGuarded(setMasterEnabled(isOn))}
          />
          {unlockPhase.status !== 'off' && <UnlockRow phase={unlockPhase} />}
        </ListCard>
      )}
      {groups.map(group => (
        <Section key={group.title} title={group.title}>
          <ListCard>
            {group.rules.map(rule => (
              <RuleRow key={rule.id} rule={rule} />
            ))}
          </ListCard>
        </Section>
      ))}
      {rules.length === 0 && (
        <EmptyState
          icon={ShieldPlus}
          title="No rules yet"
          message="Close apps at set hours, or give them a few minutes a day."
        />
      )}
      <AddRuleButton isPrimary={rules.length === 0 && protection.status === 'active'} />
      <ProtectionOptions />
    </TabScreen>
  );
}

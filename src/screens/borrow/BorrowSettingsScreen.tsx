import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { LaunchDelayRow } from '../../components/LaunchDelayRow';
import { ListCard } from '../../components/ListCard';
import { UnlockCard } from '../../components/rules/UnlockCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SliderCard } from '../../components/SliderCard';
import { BORROW_COOLDOWN_MINUTES, BORROW_DAILY_COUNT, BORROW_MINUTES } from '../../constants/protection';
import { useAppSelector } from '../../hooks/useAppStore';
import { useGuardedCommand } from '../../hooks/useGuardedCommand';
import { saveBorrowSettings } from '../../store/borrow/commands';
import { selectBorrowSettings } from '../../store/borrow/selectors';
import type { BorrowSettings } from '../../types/borrow';

export function BorrowSettingsScreen(): ReactElement {
  const dispatchGuarded = useGuardedCommand();
  const settings = useAppSelector(selectBorrowSettings);
  const [draft, setDraft] = useState(settings);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = !isEqual(draft, settings);

  const createChangeHandler = (key: keyof BorrowSettings) => (value: number) =>
    setDraft(previousDraft => ({ ...previousDraft, [key]: value }));

  const handleSave = async () => {
    const result = await dispatchGuarded(saveBorrowSettings(draft));
    setIsSaved(result.status === 'done');
  };

  return (
    <Screen
      header={<ScreenHeader title="Borrow settings" />}
      footer={<Button label="Save" disabled={!hasChanges} onPress={handleSave} />}
    >
      <UnlockCard />
      <Section title="Usual length">
        <SliderCard
          label="Usual length"
          unit="min"
          value={draft.minutes}
          {...BORROW_MINUTES}
          onChange={createChangeHandler('minutes')}
        />
      </Section>
      <Section title="How often" footnote={draft.dailyCount === 0 ? 'Borrow is off.' : undefined}>
        <SliderCard
          label="Borrows a day"
          unit="a day"
          value={draft.dailyCount}
          {...BORROW_DAILY_COUNT}
          onChange={createChangeHandler('dailyCount')}
        />
      </Section>
      <Section title="Break in between" footnote="It starts when a Borrow ends.">
        <SliderCard
          label="Break"
          unit="min"
          value={draft.cooldownMinutes}
          step={5}
          {...BORROW_COOLDOWN_MINUTES}
          onChange={createChangeHandler('cooldownMinutes')}
        />
      </Section>
      <ListCard>
        <LaunchDelayRow
          delaySeconds={draft.launchDelaySeconds}
          onChange={createChangeHandler('launchDelaySeconds')}
        />
      </ListCard>
      <DiscardChangesGuard hasChanges={hasChanges} isFinished={isSaved} />
    </Screen>
  );
}

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CheckMark } from '../../../components/CheckMark';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PageTitle } from '../../../components/PageTitle';
import { KeepAvailableSheet } from '../../../components/rules/KeepAvailableSheet';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { useContinueSetup } from '../../../hooks/useContinueSetup';
import { useSelectionChecklist } from './useSelectionChecklist';

const TARGET_KINDS = {
  alwaysAvailable: { icon: CircleCheck, description: 'Include Quietline and Shortcuts' },
  timeBlock: { icon: CalendarClock, description: 'Time block' },
  dailyLimit: { icon: Gauge, description: 'Daily limit' },
  focus: { icon: Timer, description: 'Blocked during a session' },
};

const FIRST_CHOICE_TITLE = {
  title: 'Choose the apps',
  subtitle: 'Each rule starts as soon as it has them.',
};
const REPEATED_CHOICE_TITLE = {
  title: 'Choose your apps again',
  subtitle: 'iOS forgets them when permission ends or you change iPhone. Your rules are kept.',
};

export function ChooseAppsScreen(): ReactElement {
  const continueSetup = useContinueSetup();
  const { items, isQuestionOpen, chooseApps, closeQuestion } = useSelectionChecklist();
  const nextItem = items.find(item => !item.isChosen);
  const chosenCount = items.filter(item => item.isChosen).length;

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        nextItem ? (
          <Button label={`Choose for ${nextItem.name}`} onPress={() => chooseApps(nextItem)} />
        ) : (
          <Button label="Continue" onPress={continueSetup} />
        )
      }
    >
      <PageTitle {...(items.some(item => item.target.isVoid) ? REPEATED_CHOICE_TITLE : FIRST_CHOICE_TITLE)} />
      <Section title={`${chosenCount} of ${items.length} chosen`}>
        <ListCard>
          {items.map((item, index) => (
            <ListRow
              key={index}
              icon={TARGET_KINDS[item.target.kind].icon}
              title={item.name}
              subtitle={item.isChosen ? 'Chosen' : TARGET_KINDS[item.target.kind].description}
              accessory={<CheckMark isChecked={item.isChosen} />}
              onPress={item.isChosen ? undefined : () => chooseApps(item)}
            />
          ))}
        </ListCard>
      </Section>
      <KeepAvailableSheet isOpen={isQuestionOpen} onClose={closeQuestion} />
    </Screen>
  );
}

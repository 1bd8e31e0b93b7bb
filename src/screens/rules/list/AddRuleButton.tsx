import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { EMPTY_SELECTION } from '../../../constants/protection';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { pickApps } from '../../../store/rules/pickApps';

interface AddRuleButtonProps {
  isPrimary: boolean;
}

export function AddRuleButton({ isPrimary }: AddRuleButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The editor opens whatever the picker's result, because a rule can be saved without permission or apps.
  const handleAdd = async (editor: 'TimeBlockEditor' | 'DailyLimitEditor', pickerTitle: string) => {
    setIsSheetOpen(false);
    const result = await dispatch(pickApps(EMPTY_SELECTION, pickerTitle));
    if (result.status !== 'busy') {
      navigation.navigate(editor, result.status === 'picked' ? { pickedSelection: result.selection } : {});
    }
  };

  return (
    <>
      <Button
        label="Add a rule"
        icon={Plus}
        variant={isPrimary ? 'primary' : 'add'}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title="Add a rule" onClose={() => setIsSheetOpen(false)}>
        <ListCard>
          <ListRow
            icon={CalendarClock}
            title="Time block"
            subtitle="Close apps at set hours"
            onPress={() => handleAdd('TimeBlockEditor', 'What to block')}
          />
          <ListRow
            icon={Gauge}
            title="Daily limit"
            subtitle="Give apps a few minutes a day"
            onPress={() => handleAdd('DailyLimitEditor', 'What to limit')}
          />
        </ListCard>
      </Sheet>
    </>
  );
}

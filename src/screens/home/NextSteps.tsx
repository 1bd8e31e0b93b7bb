import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { TONES } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectIsCheckInOffered } from '../../store/insights/selectors';
import { selectEntriesNeedingSetup } from '../../store/launcher/selectors';
import { formatCount } from '../../utils/formatCount';

/** The weekly check-in, unfinished setup, and the way to feedback. */
export function NextSteps(): ReactElement {
  const navigation = useAppNavigation();
  const isGuideDone = useAppSelector(state => state.preferences.isGuideDone);
  const setupCount = useAppSelector(state => selectEntriesNeedingSetup(state).length);
  const isCheckInOffered = useClockSelector(selectIsCheckInOffered);

  return (
    <ListCard>
      {isCheckInOffered && (
        <ListRow
          icon={NotebookPen}
          title="How was last week?"
          subtitle="Weekly check-in"
          onPress={() => navigation.navigate('CheckIn')}
        />
      )}
      {setupCount > 0 && (
        <ListRow
          icon={Unplug}
          iconColor={TONES.warning.text}
          title={`Connect ${formatCount(setupCount, 'app')}`}
          subtitle="A one-minute shortcut makes it open"
          onPress={() => navigation.navigate('ConnectionGuide')}
        />
      )}
      {!isGuideDone.widget && (
        <ListRow
          icon={SquarePlus}
          title="Add the widget"
          subtitle="Put this list on your Home Screen"
          onPress={() => navigation.navigate('WidgetGuide')}
        />
      )}
      {!isGuideDone.homeScreen && (
        <ListRow
          icon={EyeOff}
          title="Hide other pages"
          subtitle="Leave only what you need"
          onPress={() => navigation.navigate('HomeScreenGuide')}
        />
      )}
      <ListRow icon={MessageSquare} title="Send feedback" onPress={() => navigation.navigate('Feedback')} />
    </ListCard>
  );
}

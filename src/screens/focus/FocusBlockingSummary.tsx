import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { getRemedy } from '../../components/rules/getRemedy';
import { formatSelection } from '../../components/rules/selectionText';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { navigationRequested } from '../../store/app/slice';
import { selectFocusSettings } from '../../store/focus/selectors';
import { selectProtectionStatus } from '../../store/rules/selectors';
import { formatCount } from '../../utils/formatCount';

/** What a session started now would block, or why it would be only a timer. */
export function FocusBlockingSummary(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const protection = useClockSelector(selectProtectionStatus);
  const { selection, blockedPlatforms } = useAppSelector(selectFocusSettings);

  if (protection.status === 'inactive') {
    const { requirement, label, route } = getRemedy(protection.reason);
    return (
      <Notice
        icon={Timer}
        title="Timer only"
        message={`Blocking apps needs ${requirement}.`}
        link={{ label, onPress: () => dispatch(navigationRequested(route)) }}
      />
    );
  }

  return (
    <Section title="What to block">
      <ListCard>
        <ListRow
          icon={LayoutGrid}
          title={formatSelection(selection)}
          subtitle={
            blockedPlatforms.length > 0
              ? `And ${formatCount(blockedPlatforms.length, 'website')} in Social`
              : 'While the timer runs'
          }
          onPress={() => navigation.navigate('FocusSettings')}
        />
      </ListCard>
    </Section>
  );
}

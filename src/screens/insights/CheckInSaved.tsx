import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { navigationRequested } from '../../store/app/slice';
import type { CheckInChange } from '../../types/insights';
import { CHANGE_OPTIONS } from './checkInOptions';

interface CheckInSavedProps {
  changes: CheckInChange[];
}

export function CheckInSaved({ changes }: CheckInSavedProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasChanges = changes.length > 0;

  return (
    <Screen header={<ScreenHeader />} footer={<Button label="Done" onPress={navigation.goBack} />}>
      <EmptyState
        icon={Check}
        tone="success"
        title="Check-in saved"
        message={hasChanges ? 'Make a change now, while it’s fresh.' : 'There’s a new one every Monday.'}
      >
        {hasChanges && (
          <ListCard>
            {changes.map(change => {
              const { label, linkLabel, icon, route } = CHANGE_OPTIONS[change];
              return (
                <ListRow
                  key={change}
                  icon={icon}
                  title={linkLabel}
                  subtitle={label}
                  onPress={() => dispatch(navigationRequested(route))}
                />
              );
            })}
          </ListCard>
        )}
      </EmptyState>
    </Screen>
  );
}

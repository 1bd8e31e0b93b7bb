import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { ActionSheet } from './ActionSheet';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** Turning this on leaves the screen without the question. Set it after a save or a delete. */
  isFinished?: boolean;
}

/** Asks before the back button or the back swipe discards an unsaved draft. */
export function DiscardChangesGuard({
  hasChanges,
  isFinished = false,
}: DiscardChangesGuardProps): ReactElement {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const handleDiscard = () => {
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  };

  return (
    <ActionSheet
      isOpen={blockedAction !== null}
      title="Discard your changes?"
      message="They haven’t been saved."
      actions={[{ label: 'Discard', variant: 'destructive', onPress: handleDiscard }]}
      cancelLabel="Keep editing"
      onClose={() => setBlockedAction(null)}
    />
  );
}

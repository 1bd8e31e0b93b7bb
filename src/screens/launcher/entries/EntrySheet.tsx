import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { LaunchDelayRow } from '../../../components/LaunchDelayRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { findInternalRoute } from '../../../domain/launcher/catalog';
import { describeTarget } from '../../../domain/launcher/describeTarget';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { setEntryDelay } from '../../../store/launcher/entryCommands';
import type { LauncherEntry } from '../../../types/launcher';

interface EntrySheetProps {
  /** Undefined closes the sheet. */
  entry: LauncherEntry | undefined;
  onTest(entry: LauncherEntry): void;
  onRemove(entry: LauncherEntry): void;
  onClose(): void;
}

export function EntrySheet({ entry, onTest, onRemove, onClose }: EntrySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  const closeBefore = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <Sheet isOpen={entry !== undefined} title={entry?.label ?? ''} onClose={onClose}>
      {entry && (
        <>
          <ListCard>
            <LaunchDelayRow
              delaySeconds={entry.launchDelaySeconds}
              onChange={delaySeconds => dispatch(setEntryDelay(entry.id, delaySeconds))}
            />
            {!findInternalRoute(entry) && [
              <ListRow
                key="test"
                title="Test"
                subtitle={`Opens ${describeTarget(entry)}`}
                onPress={closeBefore(() => onTest(entry))}
              />,
              <ListRow
                key="guide"
                title="Connection guide"
                subtitle="If it doesn’t open as it should"
                onPress={closeBefore(() => navigation.navigate('ConnectionGuide', { entryId: entry.id }))}
              />,
            ]}
          </ListCard>
          <Button label="Remove" variant="destructive" onPress={closeBefore(() => onRemove(entry))} />
        </>
      )}
    </Sheet>
  );
}

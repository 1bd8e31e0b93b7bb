import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TONES } from '../../constants/theme';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectEntriesNeedingSetup, selectEntry } from '../../store/launcher/selectors';
import { EntryConnection } from './EntryConnection';

export function ConnectionGuideScreen({ navigation, route }: ScreenProps<'ConnectionGuide'>): ReactElement {
  const requestedEntryId = route.params?.entryId;
  const [chosenEntryId, setChosenEntryId] = useState<string>();
  const entry = useAppSelector(state => selectEntry(state, requestedEntryId ?? chosenEntryId));
  const entries = useAppSelector(selectEntriesNeedingSetup);

  if (entry) {
    const handleDone = requestedEntryId ? navigation.goBack : () => setChosenEntryId(undefined);
    return <EntryConnection key={entry.id} entry={entry} onDone={handleDone} />;
  }

  return (
    <Screen header={<ScreenHeader title="Connect an app" />}>
      {entries.length === 0 ? (
        <EmptyState
          icon={Check}
          tone="success"
          title="Nothing needs setup"
          message="If an app doesn’t open, it appears here with the steps to fix it."
        >
          <Button
            label="Test your apps"
            variant="neutral"
            onPress={() => navigation.navigate('LauncherEditor')}
          />
        </EmptyState>
      ) : (
        <>
          <AppText>These don’t open yet. Each takes about a minute to fix.</AppText>
          <ListCard>
            {entries.map(({ id, label }) => (
              <ListRow
                key={id}
                title={label}
                subtitle="Needs setup"
                subtitleColor={TONES.warning.text}
                onPress={() => setChosenEntryId(id)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

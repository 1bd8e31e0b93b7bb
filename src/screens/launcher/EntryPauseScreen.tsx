import { useEffect, type ReactElement } from 'react';
import { LaunchPause } from '../../components/LaunchPause';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { openEntry } from '../../store/launcher/openEntry';
import { selectEntry, selectPauseSeconds } from '../../store/launcher/selectors';

export function EntryPauseScreen({ navigation, route }: ScreenProps<'EntryPause'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => selectEntry(state, route.params.entryId));
  const delaySeconds = useAppSelector(state => (entry ? selectPauseSeconds(state, entry) : 0));

  useEffect(() => {
    if (!entry) {
      navigation.goBack();
    }
  }, [entry, navigation]);

  if (!entry) {
    return null;
  }

  const handleContinue = () => {
    navigation.goBack();
    dispatch(openEntry(entry.id, { hasPaused: true }));
  };

  return (
    <LaunchPause
      // A tap on another paused entry replaces the route's parameters, and must restart the countdown.
      key={entry.id}
      subjectName={entry.label}
      delaySeconds={delaySeconds}
      onContinue={handleContinue}
      onBackOut={navigation.goBack}
    />
  );
}

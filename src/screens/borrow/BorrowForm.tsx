import isEqual from 'fast-deep-equal';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroNumber } from '../../components/HeroNumber';
import { LaunchPause } from '../../components/LaunchPause';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SliderCard } from '../../components/SliderCard';
import { BORROW_MINUTES } from '../../constants/protection';
import { MINUTE_MS } from '../../constants/time';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useFormatTime } from '../../hooks/useFormatTime';
import { toastRequested } from '../../store/app/slice';
import { pickBorrowApp, startBorrow, type BorrowPickResult } from '../../store/borrow/commands';
import { selectBorrowableApps, selectBorrowSettings } from '../../store/borrow/selectors';
import { formatMinutesInWords } from '../../utils/formatTime';
import { BorrowableApps } from './BorrowableApps';

const PICK_MESSAGES: Partial<Record<BorrowPickResult['status'], string>> = {
  notOneApp: 'Choose just one app, not several or a category.',
  alwaysAvailable: 'That app is always available, so there’s no need to borrow it.',
};

interface BorrowFormProps {
  header: ReactNode;
  remainingCount: number;
  canPickAnotherApp: boolean;
}

export function BorrowForm({ header, remainingCount, canPickAnotherApp }: BorrowFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const formatTime = useFormatTime();
  const settings = useAppSelector(selectBorrowSettings);
  const apps = useClockSelector(selectBorrowableApps, isEqual);
  const [chosenToken, setChosenToken] = useState<string | null>(null);
  const [chosenMinutes, setChosenMinutes] = useState<number | null>(null);
  // Fixed when the pause begins, because the list can change before it ends.
  const [pendingToken, setPendingToken] = useState<string | null>(null);
  const minutes = chosenMinutes ?? settings.minutes;
  const endTime = useClockSelector((_state, now) => formatTime(now + minutes * MINUTE_MS));
  const selectedApp = apps.find(app => app.appToken === chosenToken) ?? apps[0];

  const handlePickApp = async () => {
    const result = await dispatch(pickBorrowApp());
    const message = PICK_MESSAGES[result.status];
    if (result.status === 'picked') {
      setChosenToken(result.appToken);
    } else if (message) {
      dispatch(toastRequested(message));
    }
  };

  const handleStart = async (appToken: string) => {
    const { status } = await dispatch(startBorrow({ appToken, minutes }));
    if (status === 'appNotBlocked') {
      dispatch(toastRequested('That app isn’t blocked any more, so there’s no need to borrow it.'));
    }
    setPendingToken(null);
  };

  const handleBorrow = settings.launchDelaySeconds > 0 ? setPendingToken : handleStart;

  if (pendingToken) {
    return (
      <LaunchPause
        subjectName="this app"
        delaySeconds={settings.launchDelaySeconds}
        onContinue={() => handleStart(pendingToken)}
        onBackOut={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            label={`Borrow for ${formatMinutesInWords(minutes)}`}
            disabled={!selectedApp}
            onPress={() => selectedApp && handleBorrow(selectedApp.appToken)}
          />
          <AppText variant="caption" align="center" maxScale={1.3}>
            {selectedApp ? `It blocks again by itself at ${endTime}.` : 'Choose an app first.'}
          </AppText>
        </>
      }
    >
      <View>
        <HeroNumber value={remainingCount} caption={`of ${settings.dailyCount} left today`} />
        <AppText>Open one blocked app for a few minutes.</AppText>
      </View>
      <BorrowableApps apps={apps} selectedToken={selectedApp?.appToken} onSelect={setChosenToken} />
      {canPickAnotherApp && (
        <ListCard>
          <ListRow
            icon={LayoutGrid}
            title="Another app"
            subtitle="From a blocked category"
            onPress={handlePickApp}
          />
        </ListCard>
      )}
      <Section title="How long">
        <SliderCard
          label="Length"
          unit="min"
          value={minutes}
          {...BORROW_MINUTES}
          onChange={setChosenMinutes}
        />
      </Section>
    </Screen>
  );
}

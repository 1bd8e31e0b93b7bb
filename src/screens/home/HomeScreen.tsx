import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { TabScreen } from '../../components/TabScreen';
import { useIsLargeText } from '../../hooks/useFontScale';
import { ActionTiles } from './ActionTiles';
import { Greeting } from './Greeting';
import { HomeLauncher } from './HomeLauncher';
import { NextSteps } from './NextSteps';
import { StatusCapsule } from './StatusCapsule';

const SHORT_SCREEN_HEIGHT = 740;

export function HomeScreen(): ReactElement {
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  // Otherwise the launcher would push Focus and Borrow out of view.
  const showsTilesFirst = useIsLargeText() || isShortScreen;

  return (
    <TabScreen overlay={<StatusCapsule />}>
      <Greeting />
      {showsTilesFirst && <ActionTiles />}
      <HomeLauncher />
      {!showsTilesFirst && <ActionTiles />}
      <NextSteps />
    </TabScreen>
  );
}

import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { ActionTiles } from './ActionTiles';
import { Greeting } from './Greeting';
import { HomeLauncher } from './HomeLauncher';
import { NextSteps } from './NextSteps';
import { StatusCapsule } from './StatusCapsule';

export function HomeScreen(): ReactElement {
  return (
    <TabScreen overlay={<StatusCapsule />}>
      <Greeting />
      <HomeLauncher />
      <ActionTiles />
      <NextSteps />
    </TabScreen>
  );
}

import type { ReactElement } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { Greeting } from './Greeting';
import { HomeLauncher } from './HomeLauncher';
import { NextSteps } from './NextSteps';

export function HomeScreen(): ReactElement {
  return (
    <TabScreen>
      <Greeting />
      <HomeLauncher />
      <NextSteps />
    </TabScreen>
  );
}

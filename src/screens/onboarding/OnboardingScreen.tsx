import type { ReactElement } from 'react';
import { PageTitle } from '../../components/PageTitle';
import { TabScreen } from '../../components/TabScreen';

export function OnboardingScreen(): ReactElement {
  return (
    <TabScreen>
      <PageTitle title="Onboarding" />
    </TabScreen>
  );
}

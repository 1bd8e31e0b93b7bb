import type { ReactElement } from 'react';
import { PageTitle } from '../../components/PageTitle';
import { TabScreen } from '../../components/TabScreen';

export function InsightsScreen(): ReactElement {
  return (
    <TabScreen>
      <PageTitle title="Insights" />
    </TabScreen>
  );
}

import type { ReactElement } from 'react';
import { PageTitle } from '../../components/PageTitle';
import { TabScreen } from '../../components/TabScreen';

export function RulesScreen(): ReactElement {
  return (
    <TabScreen>
      <PageTitle title="Rules" />
    </TabScreen>
  );
}

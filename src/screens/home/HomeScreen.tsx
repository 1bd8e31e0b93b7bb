import type { ReactElement } from 'react';
import { PageTitle } from '../../components/PageTitle';
import { TabScreen } from '../../components/TabScreen';

export function HomeScreen(): ReactElement {
  return (
    <TabScreen>
      <PageTitle title="Home" />
    </TabScreen>
  );
}

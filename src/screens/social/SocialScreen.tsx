import type { ReactElement } from 'react';
import { PageTitle } from '../../components/PageTitle';
import { TabScreen } from '../../components/TabScreen';

export function SocialScreen(): ReactElement {
  return (
    <TabScreen>
      <PageTitle title="Social" />
    </TabScreen>
  );
}

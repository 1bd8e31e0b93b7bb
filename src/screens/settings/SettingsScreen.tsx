import type { ReactElement } from 'react';
import { PageTitle } from '../../components/PageTitle';
import { TabScreen } from '../../components/TabScreen';

export function SettingsScreen(): ReactElement {
  return (
    <TabScreen>
      <PageTitle title="Settings" />
    </TabScreen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SiteViewProps } from '../../src/services/SiteView';

export function FakeSiteView(props: SiteViewProps): ReactElement {
  return <View testID="site-view" {...props} />;
}

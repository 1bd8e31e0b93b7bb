import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { SiteViewProps } from '../SiteView';

export function SiteView({ url }: SiteViewProps): ReactElement {
  return <WebView source={{ uri: url }} />;
}

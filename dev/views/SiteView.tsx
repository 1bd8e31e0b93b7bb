import type { ReactElement } from 'react';
import type { SiteViewProps } from '../../src/services/SiteView';

export function SiteView({ url }: SiteViewProps): ReactElement {
  return <div>{url}</div>;
}

import type { CSSProperties, ReactElement } from 'react';
import type { EdgeFadeProps } from '../../src/services/NativeViews';

const FILL_STYLE: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

export function EdgeFade({ fadeHeight, children }: EdgeFadeProps): ReactElement {
  const style = {
    ...FILL_STYLE,
    maskImage: `linear-gradient(black calc(100% - ${fadeHeight}px), transparent)`,
  };
  return <div style={style}>{children}</div>;
}

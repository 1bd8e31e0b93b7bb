import type { ReactElement, ReactNode } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { COLORS } from '../../constants/theme';

export const PHONE_WIDTH = 220;
const PHONE_HEIGHT = 460;
const VISIBLE_HEIGHT = 360;
const MARGIN = 32;

interface PhoneDrawingProps {
  /** The end of the phone that is in view. */
  edge?: 'top' | 'bottom';
  /** Drawn in the coordinates of the visible part of the screen: 220 wide and 360 high. */
  children: ReactNode;
}

/** The outline of a phone, cropped by its container, around the shapes of one guide step. */
export function PhoneDrawing({ edge = 'top', children }: PhoneDrawingProps): ReactElement {
  const isTop = edge === 'top';
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${PHONE_WIDTH + 2 * MARGIN} ${VISIBLE_HEIGHT + MARGIN}`}
      preserveAspectRatio={isTop ? 'xMidYMax meet' : 'xMidYMin meet'}
    >
      <G transform={`translate(${MARGIN} ${isTop ? MARGIN : 0})`}>
        <Rect
          y={isTop ? 0 : VISIBLE_HEIGHT - PHONE_HEIGHT}
          width={PHONE_WIDTH}
          height={PHONE_HEIGHT}
          rx={36}
          fill={COLORS.screen}
          stroke={COLORS.chipBorder}
          strokeWidth={2}
        />
        {children}
      </G>
    </Svg>
  );
}

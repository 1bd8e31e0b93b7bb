import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { PhoneDrawing } from '../../components/guides/PhoneDrawing';
import { Panel, Pill } from '../../components/guides/shapes';
import { COLORS } from '../../constants/theme';

const LINE_WIDTHS = [30, 42, 24, 34];

interface PageThumbnailProps {
  index: number;
  isChecked: boolean;
}

function PageThumbnail({ index, isChecked }: PageThumbnailProps): ReactElement {
  const holdsWidget = index === 0;
  return (
    <G transform={`translate(${28 + (index % 2) * 92} ${56 + Math.floor(index / 2) * 150})`}>
      <G opacity={isChecked ? 1 : 0.45}>
        <Panel x={0} y={0} width={72} height={108} />
        {holdsWidget
          ? LINE_WIDTHS.map((width, row) => (
              <Rect key={row} x={12} y={18 + row * 14} width={width} height={4} rx={2} fill={COLORS.text} />
            ))
          : Array.from({ length: 20 }, (_, iconIndex) => (
              <Rect
                key={iconIndex}
                x={9 + (iconIndex % 4) * 15}
                y={14 + Math.floor(iconIndex / 4) * 15}
                width={9}
                height={9}
                rx={3}
                fill={COLORS.track}
              />
            ))}
      </G>
      <Circle
        cx={36}
        cy={126}
        r={10}
        fill={isChecked ? COLORS.accent : 'none'}
        stroke={isChecked ? COLORS.accent : COLORS.textFaint}
      />
      {isChecked && (
        <Path
          d="M31 126l4 4 6-8"
          fill="none"
          stroke={COLORS.onAccent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </G>
  );
}

/** iOS's page overview, with the widget's page first. */
export function PageOverviewDrawing({ showsOtherPages }: { showsOtherPages: boolean }): ReactElement {
  return (
    <PhoneDrawing>
      <Pill x={150} y={18} width={54} text="Done" />
      {[0, 1, 2, 3].map(index => (
        <PageThumbnail key={index} index={index} isChecked={index === 0 || showsOtherPages} />
      ))}
    </PhoneDrawing>
  );
}

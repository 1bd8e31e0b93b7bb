import type { ReactElement } from 'react';
import { Circle, G, Rect, Text } from 'react-native-svg';
import { COLORS } from '../../constants/theme';
import { PHONE_WIDTH } from './PhoneDrawing';

export const CENTER_X = PHONE_WIDTH / 2;
export const CONTENT_X = 16;
export const CONTENT_WIDTH = PHONE_WIDTH - 2 * CONTENT_X;

const ICON_STEP = 50;
const MENU_ROW_HEIGHT = 38;
const SAMPLE_LABELS = ['Phone', 'Messages', 'Maps', 'Music', 'Notes'];

interface Point {
  x: number;
  y: number;
}

interface LabelProps extends Point {
  text: string;
  size?: number;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
  weight?: '300' | '500' | '600';
}

/** `y` is the vertical center of the text. */
export function Label({
  x,
  y,
  text,
  size = 12,
  color = COLORS.textFaint,
  anchor = 'start',
  weight = '500',
}: LabelProps): ReactElement {
  return (
    <Text x={x} y={y + size * 0.35} fontSize={size} fontWeight={weight} fill={color} textAnchor={anchor}>
      {text}
    </Text>
  );
}

export function IconGrid({ y, rowCount }: { y: number; rowCount: number }): ReactElement {
  return (
    <G>
      {Array.from({ length: rowCount * 4 }, (_, index) => (
        <Rect
          key={index}
          x={CONTENT_X + (index % 4) * ICON_STEP}
          y={y + Math.floor(index / 4) * ICON_STEP}
          width={38}
          height={38}
          rx={10}
          fill={COLORS.inputBorder}
        />
      ))}
    </G>
  );
}

interface PanelProps extends Point {
  width: number;
  height: number;
  radius?: number;
  isHighlighted?: boolean;
}

export function Panel({ radius = 14, isHighlighted, ...frame }: PanelProps): ReactElement {
  return (
    <Rect
      {...frame}
      rx={radius}
      fill={isHighlighted ? COLORS.accentSelected : COLORS.chip}
      stroke={isHighlighted ? COLORS.accentText : COLORS.chipBorder}
    />
  );
}

interface PillProps extends Point {
  text: string;
  width: number;
  height?: number;
  isHighlighted?: boolean;
}

export function Pill({ text, height = 26, ...panel }: PillProps): ReactElement {
  const color = panel.isHighlighted ? COLORS.accentText : COLORS.textFaint;
  return (
    <G>
      <Panel {...panel} height={height} radius={height / 2} />
      <Label
        x={panel.x + panel.width / 2}
        y={panel.y + height / 2}
        text={text}
        color={color}
        anchor="middle"
        weight="600"
      />
    </G>
  );
}

interface MenuProps {
  y: number;
  width?: number;
  items: string[];
  highlightedIndex: number;
}

export function Menu({ y, width = CONTENT_WIDTH, items, highlightedIndex }: MenuProps): ReactElement {
  const getRowY = (index: number) => y + index * MENU_ROW_HEIGHT;
  return (
    <G>
      <Panel x={CONTENT_X} y={y} width={width} height={items.length * MENU_ROW_HEIGHT} />
      <Panel
        x={CONTENT_X}
        y={getRowY(highlightedIndex)}
        width={width}
        height={MENU_ROW_HEIGHT}
        isHighlighted
      />
      {items.map((text, index) => (
        <Label
          key={text}
          x={CONTENT_X + 14}
          y={getRowY(index + 0.5)}
          text={text}
          color={index === highlightedIndex ? COLORS.accentText : COLORS.textFaint}
        />
      ))}
    </G>
  );
}

interface WidgetShapeProps {
  y: number;
  rowCount: number;
  hasFrame?: boolean;
}

export function WidgetShape({ y, rowCount, hasFrame = true }: WidgetShapeProps): ReactElement {
  return (
    <G>
      {hasFrame && (
        <Panel x={CONTENT_X} y={y} width={CONTENT_WIDTH} height={rowCount * 30 + 28} radius={20} />
      )}
      {SAMPLE_LABELS.slice(0, rowCount).map((text, index) => (
        <Label
          key={text}
          x={CONTENT_X + 18}
          y={y + 29 + index * 30}
          text={text}
          size={17}
          color={COLORS.text}
          weight="300"
        />
      ))}
    </G>
  );
}

/** Marks where to touch. */
export function TouchPoint({ x, y }: Point): ReactElement {
  return (
    <G>
      <Circle cx={x} cy={y} r={30} fill={COLORS.accentText} opacity={0.12} />
      <Circle cx={x} cy={y} r={20} fill={COLORS.accentText} opacity={0.25} />
      <Circle cx={x} cy={y} r={11} fill={COLORS.accentText} />
    </G>
  );
}

export function PageDots({ y, selectedIndex }: { y: number; selectedIndex: number }): ReactElement {
  return (
    <G>
      {[0, 1, 2].map(index => (
        <Circle
          key={index}
          cx={CENTER_X + (index - 1) * 13}
          cy={y}
          r={3}
          fill={index === selectedIndex ? COLORS.text : COLORS.textFaint}
        />
      ))}
    </G>
  );
}

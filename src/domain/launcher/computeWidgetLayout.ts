import { FONT_SIZE_RANGE, WIDGET_DIMENSIONS } from '../../constants/launcher';
import type { DesignStyle } from '../../types/launcher';
import type { WidgetLayout, WidgetSize } from '../../types/launcherFile';

const LINE_HEIGHT_RATIO = 1.2;
const VERTICAL_PADDING = 10;
const HORIZONTAL_PADDING: Record<WidgetSize, number> = { small: 16, medium: 24, large: 28 };
const DATE_LINE = { fontSize: 13, height: 24 };

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT_RATIO);
}

/** Fits `entryCount` rows by reducing the spacing, then the font size, then the number of rows. */
export function computeWidgetLayout(style: DesignStyle, entryCount: number, size: WidgetSize): WidgetLayout {
  const { width, height } = WIDGET_DIMENSIONS[size];
  const dateLine = style.showsDate ? DATE_LINE : null;
  const availableHeight = height - 2 * VERTICAL_PADDING - (dateLine?.height ?? 0);
  const maxRowCount = Math.floor(availableHeight / getLineHeight(FONT_SIZE_RANGE.min));
  const visibleRowCount = Math.min(entryCount, maxRowCount);
  const maxRowHeight = Math.floor(availableHeight / Math.max(visibleRowCount, 1));
  const fontSize = Math.min(style.fontSize, Math.floor(maxRowHeight / LINE_HEIGHT_RATIO));

  return {
    width,
    height,
    horizontalPadding: HORIZONTAL_PADDING[size],
    fontSize,
    rowHeight: Math.min(getLineHeight(fontSize) + style.spacing, maxRowHeight),
    visibleRowCount,
    dateLine,
  };
}

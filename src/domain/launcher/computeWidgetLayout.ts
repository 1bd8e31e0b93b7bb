import { countGraphemes } from 'unicode-segmenter/grapheme';
import { FONT_SIZE_RANGE, WIDGET_DIMENSIONS } from '../../constants/launcher';
import type { DesignStyle, LauncherEntry } from '../../types/launcher';
import type { WidgetLayout, WidgetSize } from '../../types/launcherFile';

const LINE_HEIGHT_RATIO = 1.2;
const VERTICAL_PADDING = 10;
const HORIZONTAL_PADDING: Record<WidgetSize, number> = { small: 16, medium: 24, large: 28 };
const DATE_LINE = { fontSize: 13, height: 24 };
const SMALL_DATE_LINE = { fontSize: 11, height: 20 };
/** Estimated text width in ems. The allowance covers wide capitals, which weigh most in short labels. */
const TEXT_WIDTH = { perCharacter: 0.56, allowance: 0.8 };
/** A label that would need smaller text than this is truncated, instead of shrinking every row. */
const MIN_FONT_SIZE_FOR_WIDTH = 16;

type Row = Pick<LauncherEntry, 'label'>;

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT_RATIO);
}

function getMaxFontSizeForWidth(rows: Row[], availableWidth: number): number {
  const fontSizes = rows.map(({ label }) =>
    Math.floor(availableWidth / (countGraphemes(label) * TEXT_WIDTH.perCharacter + TEXT_WIDTH.allowance)),
  );
  return Math.min(...fontSizes.filter(fontSize => fontSize >= MIN_FONT_SIZE_FOR_WIDTH));
}

/** Fits `rows` by reducing the spacing, then the font size, then the number of rows. */
export function computeWidgetLayout(style: DesignStyle, rows: Row[], size: WidgetSize): WidgetLayout {
  const { width, height } = WIDGET_DIMENSIONS[size];
  const horizontalPadding = HORIZONTAL_PADDING[size];
  const sizedDateLine = size === 'small' ? SMALL_DATE_LINE : DATE_LINE;
  const dateLine = style.showsDate ? sizedDateLine : null;
  const availableHeight = height - 2 * VERTICAL_PADDING - (dateLine?.height ?? 0);
  const visibleRows = rows.slice(0, Math.floor(availableHeight / getLineHeight(FONT_SIZE_RANGE.min)));
  const maxRowHeight = Math.floor(availableHeight / Math.max(visibleRows.length, 1));
  const fontSize = Math.min(
    style.fontSize,
    Math.floor(maxRowHeight / LINE_HEIGHT_RATIO),
    getMaxFontSizeForWidth(visibleRows, width - 2 * horizontalPadding),
  );

  return {
    width,
    height,
    horizontalPadding,
    fontSize,
    rowHeight: Math.min(getLineHeight(fontSize) + style.spacing, maxRowHeight),
    visibleRowCount: visibleRows.length,
    dateLine,
  };
}

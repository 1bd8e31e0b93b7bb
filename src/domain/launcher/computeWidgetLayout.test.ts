import fc from 'fast-check';
import { FONT_SIZE_RANGE, PRESETS, SPACING_RANGE } from '../../constants/launcher';
import { computeWidgetLayout, getLineHeight } from './computeWidgetLayout';

const style = { ...PRESETS.Ink, fontSize: 24, spacing: 8 };

function createRows(rowCount: number) {
  return Array.from({ length: rowCount }, () => ({ label: 'Maps' }));
}

test('keeps the design when its rows fit', () => {
  expect(computeWidgetLayout(style, createRows(3), 'medium')).toMatchObject({
    fontSize: 24,
    rowHeight: 37,
    visibleRowCount: 3,
  });
});

test('reduces the spacing before the font size', () => {
  expect(computeWidgetLayout(style, createRows(4), 'medium')).toMatchObject({
    fontSize: 24,
    rowHeight: 34,
    visibleRowCount: 4,
  });
});

test('reduces the font size before leaving out rows', () => {
  expect(computeWidgetLayout(style, createRows(6), 'medium')).toMatchObject({
    fontSize: 19,
    visibleRowCount: 6,
  });
});

test('leaves out the rows that do not fit at 12 pt', () => {
  expect(computeWidgetLayout(style, createRows(12), 'medium')).toMatchObject({
    fontSize: 12,
    visibleRowCount: 9,
  });
});

test('reduces the font size until a long label fits the width', () => {
  expect(computeWidgetLayout(style, [{ label: 'Google Maps' }], 'small').fontSize).toBe(18);
});

test('keeps the font size for a label that would be truncated anyway', () => {
  expect(computeWidgetLayout(style, [{ label: 'Microsoft Authenticator' }], 'small').fontSize).toBe(24);
});

test('fits every design inside every widget with a legible font size', () => {
  const styles = fc.record({
    fontSize: fc.integer(FONT_SIZE_RANGE),
    spacing: fc.integer(SPACING_RANGE),
    showsDate: fc.boolean(),
  });
  const sizes = fc.constantFrom('small', 'medium', 'large');

  fc.assert(
    fc.property(styles, fc.nat(100), sizes, (values, entryCount, size) => {
      const layout = computeWidgetLayout({ ...style, ...values }, createRows(entryCount), size);

      expect(layout.visibleRowCount * layout.rowHeight + (layout.dateLine?.height ?? 0)).toBeLessThan(
        layout.height,
      );
      expect(layout.rowHeight).toBeGreaterThanOrEqual(getLineHeight(layout.fontSize));
      expect(layout.fontSize).toBeGreaterThanOrEqual(FONT_SIZE_RANGE.min);
    }),
  );
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADII, SIZES } from '../../constants/theme';
import { computeWidgetLayout } from '../../domain/launcher/computeWidgetLayout';
import type { DesignStyle } from '../../types/launcher';
import type { WidgetSize } from '../../types/launcherFile';
import { Touchable } from '../Touchable';
import { getFontStyle } from './getFontStyle';
import { WidgetDateLine } from './WidgetDateLine';

const EMPTY_ROW = { label: 'Add apps in the app', fontSize: 15, height: 96 };
const FITTED_VERTICAL_PADDING = 22;

interface WidgetPreviewProps {
  design: DesignStyle;
  entries: { id: string; label: string }[];
  /** `fitRows` draws the large widget's rows at the parent's width, and is only as high as they are. */
  size: WidgetSize | 'fitRows';
  scale?: number;
  onEntryPress?(entryId: string): void;
  onEmptyPress?(): void;
}

/** Draws the layout that the widget gets. Like the widget, it ignores Dynamic Type. */
export function WidgetPreview({
  design,
  entries,
  size,
  scale = 1,
  onEntryPress,
  onEmptyPress,
}: WidgetPreviewProps): ReactElement {
  const layout = computeWidgetLayout(design, entries, size === 'fitRows' ? 'large' : size);
  const textStyle = {
    ...getFontStyle(design.fontName),
    color: design.textColor,
    textAlign: design.alignment,
  };
  const frameStyle = {
    ...(size === 'fitRows'
      ? { paddingVertical: FITTED_VERTICAL_PADDING }
      : { width: layout.width * scale, height: layout.height * scale }),
    paddingHorizontal: layout.horizontalPadding * scale - SIZES.border,
    borderRadius: RADII.widget * scale,
    backgroundColor: design.backgroundColor,
  };

  const renderRow = (key: string, label: string, onPress?: () => void) => {
    const isEmpty = entries.length === 0;
    const rowStyle = [styles.row, { height: (isEmpty ? EMPTY_ROW.height : layout.rowHeight) * scale }];
    const fontSize = (isEmpty ? EMPTY_ROW.fontSize : layout.fontSize) * scale;
    const text = (
      <Text
        allowFontScaling={false}
        numberOfLines={isEmpty ? 2 : 1}
        style={[textStyle, { fontSize }, isEmpty && styles.emptyText]}
      >
        {label}
      </Text>
    );
    return onPress ? (
      <Touchable key={key} label={label} style={rowStyle} onPress={onPress}>
        {text}
      </Touchable>
    ) : (
      <View key={key} style={rowStyle}>
        {text}
      </View>
    );
  };

  return (
    <View testID="widget-preview" style={[styles.frame, frameStyle]}>
      {layout.dateLine && entries.length > 0 && (
        <WidgetDateLine
          style={[
            textStyle,
            { fontSize: layout.dateLine.fontSize * scale, lineHeight: layout.dateLine.height * scale },
          ]}
        />
      )}
      {entries
        .slice(0, layout.visibleRowCount)
        .map(({ id, label }) => renderRow(id, label, onEntryPress && (() => onEntryPress(id))))}
      {entries.length === 0 && renderRow('empty', EMPTY_ROW.label, onEmptyPress)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: SIZES.border,
    borderColor: COLORS.inputBorder,
  },
  row: { justifyContent: 'center' },
  emptyText: { textAlign: 'center' },
});

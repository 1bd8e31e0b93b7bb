import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { WidgetPreview } from '../../../components/launcher/WidgetPreview';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SIZES, SPACING, TONES } from '../../../constants/theme';
import { computeWidgetLayout, getLineHeight } from '../../../domain/launcher/computeWidgetLayout';
import { getDesignEntries } from '../../../domain/launcher/entries';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectEntries } from '../../../store/launcher/selectors';
import type { DesignDraft, DesignStyle } from '../../../types/launcher';
import type { WidgetLayout, WidgetSize } from '../../../types/launcherFile';
import { formatCount } from '../../../utils/formatCount';

const SIZE_SEGMENTS = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
] as const;

/** The share of the screen's height that the widget may take. */
const MAX_HEIGHT_FRACTION = 0.235;

export interface PreviewPanelHandle {
  /** Overrides the draft during a slider drag, so that the rest of the editor does not render. */
  showDraggedValues(values: Partial<DesignStyle>): void;
}

interface PreviewPanelProps {
  ref: Ref<PreviewPanelHandle>;
  draft: DesignDraft;
}

function describeFit(style: DesignStyle, layout: WidgetLayout, hiddenRowCount: number): string {
  if (layout.visibleRowCount === 0) {
    return 'No apps in this design yet';
  }
  if (hiddenRowCount > 0) {
    return `${formatCount(hiddenRowCount, 'app doesn’t', 'apps don’t')} fit at this size`;
  }
  if (layout.fontSize < style.fontSize) {
    return `Fits with the text at ${layout.fontSize} pt`;
  }
  return layout.rowHeight < getLineHeight(style.fontSize) + style.spacing
    ? 'Fits with less spacing'
    : 'Everything fits';
}

export function PreviewPanel({ ref, draft }: PreviewPanelProps): ReactElement {
  const frame = useSafeAreaFrame();
  const entries = getDesignEntries(draft, useAppSelector(selectEntries));
  const [size, setSize] = useState<WidgetSize>('large');
  const [draggedValues, showDraggedValues] = useState<Partial<DesignStyle>>({});
  useImperativeHandle(ref, () => ({ showDraggedValues }), []);

  const style = { ...draft, ...draggedValues };
  const layout = computeWidgetLayout(style, entries, size);
  const hiddenRowCount = entries.length - layout.visibleRowCount;
  const maxHeight = Math.round(frame.height * MAX_HEIGHT_FRACTION);
  const maxWidth = frame.width - 2 * (SPACING.gutter + SPACING.gapLarge + SIZES.border);
  const scale = Math.min(1, maxHeight / layout.height, maxWidth / layout.width);

  return (
    <View style={styles.panel}>
      <Card style={styles.card}>
        <View style={[styles.stage, { height: maxHeight }]}>
          <WidgetPreview design={style} entries={entries} size={size} scale={scale} />
        </View>
        <AppText
          variant="caption"
          align="center"
          maxScale={1.4}
          color={hiddenRowCount > 0 ? TONES.warning.text : undefined}
        >
          {describeFit(style, layout, hiddenRowCount)}
        </AppText>
      </Card>
      <SegmentedControl label="Widget size" segments={SIZE_SEGMENTS} value={size} onChange={setSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gapLarge },
  card: { gap: SPACING.gapSmall, padding: SPACING.gapLarge, paddingBottom: SPACING.gap },
  stage: { alignItems: 'center', justifyContent: 'center' },
});

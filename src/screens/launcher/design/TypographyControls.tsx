import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import TextAlignEnd from 'lucide-react-native/icons/text-align-end';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipScroller } from '../../../components/launcher/ChipScroller';
import { getFontStyle } from '../../../components/launcher/getFontStyle';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { LAUNCHER_FONTS } from '../../../constants/fonts';
import { FONT_SIZE_RANGE, SPACING_RANGE } from '../../../constants/launcher';
import { useTextStyle } from '../../../hooks/useTextStyle';
import type { DesignStyle } from '../../../types/launcher';
import { PointSlider } from './PointSlider';

const FONTS = Object.entries(LAUNCHER_FONTS);

const SLIDERS = [
  { field: 'fontSize', label: 'Size', range: FONT_SIZE_RANGE },
  { field: 'spacing', label: 'Spacing', range: SPACING_RANGE },
] as const;

const ALIGNMENT_SEGMENTS = [
  { value: 'left', label: 'Align left', icon: TextAlignStart },
  { value: 'center', label: 'Centre', icon: TextAlignCenter },
  { value: 'right', label: 'Align right', icon: TextAlignEnd },
] as const;

interface TypographyControlsProps {
  draft: DesignStyle;
  onChange(changes: Partial<DesignStyle>): void;
  /** Called with the value under the finger during a drag, and with no value when it ends. */
  onDrag(values: Partial<DesignStyle>): void;
}

export function TypographyControls({ draft, onChange, onDrag }: TypographyControlsProps): ReactElement {
  const { fontSize, lineHeight } = useTextStyle('body', 1.4);

  const handleDragEnd = (changes: Partial<DesignStyle>) => {
    onChange(changes);
    onDrag({});
  };

  return (
    <Section title="Font">
      <View>
        <ChipScroller revealedIndex={FONTS.findIndex(([fontName]) => fontName === draft.fontName)}>
          {FONTS.map(([fontName, { displayName }]) => (
            <Chip
              key={fontName}
              label={displayName}
              role="radio"
              isSelected={fontName === draft.fontName}
              textStyle={[getFontStyle(fontName), { fontSize, lineHeight }]}
              onPress={() => onChange({ fontName })}
            />
          ))}
        </ChipScroller>
        {SLIDERS.map(({ field, label, range }) => (
          <PointSlider
            key={field}
            label={label}
            value={draft[field]}
            range={range}
            onDrag={value => onDrag({ [field]: value })}
            onDragEnd={value => handleDragEnd({ [field]: value })}
          />
        ))}
      </View>
      <SegmentedControl
        label="Alignment"
        segments={ALIGNMENT_SEGMENTS}
        value={draft.alignment}
        onChange={alignment => onChange({ alignment })}
      />
    </Section>
  );
}

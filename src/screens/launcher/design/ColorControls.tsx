import Pipette from 'lucide-react-native/icons/pipette';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { PALETTES } from '../../../constants/launcher';
import { COLORS } from '../../../constants/theme';
import type { Palette } from '../../../types/launcher';
import { ContrastWarning } from './ContrastWarning';
import { CustomColorsSheet } from './CustomColorsSheet';
import { Swatch } from './Swatch';

const PALETTE_ENTRIES = Object.entries(PALETTES);

interface ColorControlsProps {
  palette: Palette;
  onChange(palette: Palette): void;
}

export function ColorControls({ palette, onChange }: ColorControlsProps): ReactElement {
  const [isCustomizing, setIsCustomizing] = useState(false);
  const { textColor, backgroundColor } = palette;
  const [selectedName] =
    PALETTE_ENTRIES.find(
      ([, option]) => option.textColor === textColor && option.backgroundColor === backgroundColor,
    ) ?? [];

  const handleCustomSubmit = (customPalette: Palette) => {
    onChange(customPalette);
    setIsCustomizing(false);
  };

  return (
    <Section title="Colours">
      <View style={styles.swatches}>
        {PALETTE_ENTRIES.map(([name, option]) => (
          <Swatch
            key={name}
            label={name}
            color={option.backgroundColor}
            isSelected={name === selectedName}
            onPress={() => onChange(option)}
          >
            <AppText variant="label" color={option.textColor} maxScale={1.2}>
              Aa
            </AppText>
          </Swatch>
        ))}
        <Swatch
          label="Custom colours"
          role="button"
          color={COLORS.chip}
          isSelected={!selectedName}
          onPress={() => setIsCustomizing(true)}
        >
          <Pipette size={18} color={COLORS.text} />
        </Swatch>
      </View>
      <ContrastWarning palette={palette} />
      <CustomColorsSheet
        isOpen={isCustomizing}
        initialPalette={{ textColor, backgroundColor }}
        onSubmit={handleCustomSubmit}
        onClose={() => setIsCustomizing(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -4 },
});

import type { FormikProps } from 'formik';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipScroller } from '../../../components/launcher/ChipScroller';
import { FormSheet } from '../../../components/launcher/FormSheet';
import { TextField } from '../../../components/TextField';
import { SWATCH_COLORS } from '../../../constants/launcher';
import { SPACING } from '../../../constants/theme';
import { parseColor } from '../../../domain/launcher/colors';
import { colorSchema } from '../../../domain/launcher/schemas';
import type { Palette } from '../../../types/launcher';
import { ContrastWarning } from './ContrastWarning';
import { Swatch } from './Swatch';

const FORM_SCHEMA = Joi.object({ textColor: colorSchema, backgroundColor: colorSchema });

const FIELDS = [
  { field: 'textColor', label: 'Text colour' },
  { field: 'backgroundColor', label: 'Background colour' },
] as const;

interface CustomColorsSheetProps {
  isOpen: boolean;
  initialPalette: Palette;
  onSubmit(palette: Palette): void;
  onClose(): void;
}

function renderFields(form: FormikProps<Palette>): ReactElement {
  const palette = {
    textColor: parseColor(form.values.textColor) ?? form.initialValues.textColor,
    backgroundColor: parseColor(form.values.backgroundColor) ?? form.initialValues.backgroundColor,
  };

  return (
    <>
      <Card style={{ backgroundColor: palette.backgroundColor }}>
        <AppText variant="barTitle" align="center" color={palette.textColor} maxScale={1.4}>
          Only what you need
        </AppText>
      </Card>
      {FIELDS.map(({ field, label }) => (
        <View key={field} style={styles.field}>
          <TextField
            label={label}
            placeholder="#1a1a1a or white"
            value={form.values[field]}
            error={form.submitCount > 0 && form.errors[field]}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            keyboardType="ascii-capable"
            returnKeyType="done"
            onChangeText={form.handleChange(field)}
          />
          <ChipScroller revealedIndex={Object.values(SWATCH_COLORS).indexOf(palette[field])}>
            {Object.entries(SWATCH_COLORS).map(([name, color]) => (
              <Swatch
                key={name}
                label={`${label}: ${name}`}
                color={color}
                isSelected={color === palette[field]}
                onPress={() => form.setFieldValue(field, color)}
              />
            ))}
          </ChipScroller>
        </View>
      ))}
      <ContrastWarning palette={palette} />
      <Button label="Use these colours" onPress={form.submitForm} />
    </>
  );
}

export function CustomColorsSheet({ initialPalette, ...sheetProps }: CustomColorsSheetProps): ReactElement {
  return (
    <FormSheet {...sheetProps} title="Custom colours" initialValues={initialPalette} schema={FORM_SCHEMA}>
      {renderFields}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.gap },
});

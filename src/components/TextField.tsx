import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { COLORS, RADII, SIZES, SPACING } from '../constants/theme';
import { useTextStyle } from '../hooks/useTextStyle';
import type { IconComponent } from '../types/icon';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  /** Leaves the label to VoiceOver, for a field whose purpose is evident. */
  hidesLabel?: boolean;
  value: string;
  icon?: IconComponent;
  error?: string | false;
  /** Shows a counter. Longer text is kept, so that nothing pasted is lost, and the schema rejects it. */
  characterLimit?: number;
}

export function TextField({
  label,
  hidesLabel,
  icon: Icon,
  error,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize, color } = useTextStyle('row');
  const characterCount = characterLimit ? countGraphemes(inputProps.value.trim()) : 0;

  return (
    <View style={styles.field}>
      {!hidesLabel && (
        <View style={styles.labelRow}>
          <AppText variant="overline" style={styles.label}>
            {label}
          </AppText>
          {characterLimit !== undefined && (
            <AppText variant="caption" color={characterCount > characterLimit ? COLORS.errorText : undefined}>
              {characterCount} / {characterLimit}
            </AppText>
          )}
        </View>
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame, Boolean(error) && styles.invalidFrame]}>
        {Icon && <Icon size={18} color={COLORS.textFaint} />}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance="dark"
          placeholderTextColor={COLORS.textFaint}
          selectionColor={COLORS.accentText}
          style={[styles.input, { fontSize, color }, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.gap },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gapLarge,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.input,
  },
  focusedFrame: { borderColor: COLORS.textFaint },
  invalidFrame: { borderColor: COLORS.errorText },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.touchTarget, paddingVertical: 12 },
  multilineInput: { minHeight: 132, maxHeight: 220 },
});

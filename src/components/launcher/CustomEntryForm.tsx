import { useFormik } from 'formik';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/launcher';
import { COLORS, SPACING } from '../../constants/theme';
import { parseCustomLink } from '../../domain/launcher/parseCustomLink';
import { linkSchema, nameSchema, shortcutNameSchema } from '../../domain/launcher/schemas';
import { getFieldErrors } from '../../domain/validation';
import type { CustomTargetType, EntryDraft } from '../../types/launcher';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';

const FORMS = {
  customScheme: {
    schema: Joi.object({ label: nameSchema, target: linkSchema }),
    hint: 'An app’s own link, or any web address.',
    field: {
      label: 'Link',
      placeholder: 'spotify:// or example.com',
      keyboardType: 'url',
      autoCapitalize: 'none',
    },
  },
  shortcut: {
    schema: Joi.object({ label: nameSchema, target: shortcutNameSchema }),
    hint: 'Exactly as it appears in the Shortcuts app.',
    field: { label: 'Shortcut name', placeholder: 'Open Bank' },
  },
} as const;

interface CustomEntryFormProps {
  targetType: CustomTargetType;
  initialLabel: string;
  onSubmit(draft: EntryDraft): Promise<void>;
}

export function CustomEntryForm({ targetType, initialLabel, onSubmit }: CustomEntryFormProps): ReactElement {
  const { schema, hint, field } = FORMS[targetType];
  const form = useFormik({
    initialValues: { label: initialLabel, target: '' },
    validate: values => getFieldErrors(schema, values),
    onSubmit: values => onSubmit({ ...Joi.attempt(values, schema), targetType, needsSetup: false }),
  });
  const errors = form.submitCount > 0 ? form.errors : {};
  const link = targetType === 'customScheme' ? parseCustomLink(form.values.target) : null;

  return (
    <>
      <TextField
        label="Name"
        placeholder="As it should read on the widget"
        value={form.values.label}
        error={errors.label}
        characterLimit={MAX_NAME_LENGTH}
        autoFocus={initialLabel === ''}
        onChangeText={form.handleChange('label')}
      />
      <View style={styles.target}>
        <TextField
          {...field}
          value={form.values.target}
          error={errors.target}
          autoCorrect={false}
          autoFocus={initialLabel !== ''}
          returnKeyType="done"
          onChangeText={form.handleChange('target')}
          onSubmitEditing={form.submitForm}
        />
        {link?.status === 'valid' ? (
          <AppText variant="caption" color={COLORS.textSecondary} numberOfLines={3}>
            Opens {link.url}
          </AppText>
        ) : (
          !errors.target && <AppText variant="caption">{hint}</AppText>
        )}
      </View>
      <Button label="Add to launcher" isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACING.gap },
});

import type { FormikProps } from 'formik';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/launcher';
import { COLORS, SPACING } from '../../constants/theme';
import { parseCustomLink } from '../../domain/launcher/parseCustomLink';
import { linkSchema, nameSchema, shortcutNameSchema } from '../../domain/launcher/schemas';
import type { CustomTargetType, EntryDraft } from '../../types/launcher';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { FormSheet } from './FormSheet';

const FORMS = {
  customScheme: {
    title: 'Custom link',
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
    title: 'Shortcut',
    schema: Joi.object({ label: nameSchema, target: shortcutNameSchema }),
    hint: 'Exactly as it appears in the Shortcuts app.',
    field: { label: 'Shortcut name', placeholder: 'Open Bank' },
  },
} as const;

type FormValues = Pick<EntryDraft, 'label' | 'target'>;

interface CustomEntrySheetProps {
  /** Null closes the sheet. */
  targetType: CustomTargetType | null;
  /** The search that preceded the form. */
  query: string;
  onSubmit(draft: EntryDraft): Promise<void>;
  onClose(): void;
}

/** A link that was pasted into the search field becomes the target, and any other query the label. */
function getInitialValues(targetType: CustomTargetType, query: string): FormValues {
  const isLink =
    targetType === 'customScheme' && /[.:]/.test(query) && parseCustomLink(query).status === 'valid';
  return isLink ? { label: '', target: query } : { label: query, target: '' };
}

function renderFields(targetType: CustomTargetType, form: FormikProps<FormValues>): ReactElement {
  const { hint, field } = FORMS[targetType];
  const startsWithLabel = form.initialValues.label !== '';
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
        autoFocus={!startsWithLabel}
        onChangeText={form.handleChange('label')}
      />
      <View style={styles.target}>
        <TextField
          {...field}
          value={form.values.target}
          error={errors.target}
          autoCorrect={false}
          autoFocus={startsWithLabel}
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

export function CustomEntrySheet({
  targetType,
  query,
  onSubmit,
  onClose,
}: CustomEntrySheetProps): ReactElement {
  const formType = targetType ?? 'customScheme';
  return (
    <FormSheet
      isOpen={targetType !== null}
      title={FORMS[formType].title}
      initialValues={getInitialValues(formType, query.trim())}
      schema={FORMS[formType].schema}
      onSubmit={values => onSubmit({ ...values, targetType: formType, needsSetup: false })}
      onClose={onClose}
    >
      {form => renderFields(formType, form)}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACING.gap },
});

import Joi from 'joi';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/launcher/FormSheet';
import { TextField } from '../../../components/TextField';
import { MAX_NAME_LENGTH } from '../../../constants/launcher';
import { nameSchema } from '../../../domain/launcher/schemas';

const FORM_SCHEMA = Joi.object<{ name: string }>({ name: nameSchema });

interface DesignNameSheetProps {
  title: string;
  /** Undefined closes the sheet. */
  initialName: string | undefined;
  submitLabel: string;
  onSubmit(name: string): Promise<void>;
  onClose(): void;
}

export function DesignNameSheet({
  title,
  initialName,
  submitLabel,
  onSubmit,
  onClose,
}: DesignNameSheetProps): ReactElement {
  return (
    <FormSheet
      isOpen={initialName !== undefined}
      title={title}
      initialValues={{ name: initialName ?? '' }}
      schema={FORM_SCHEMA}
      onSubmit={({ name }) => onSubmit(name)}
      onClose={onClose}
    >
      {form => (
        <>
          <TextField
            label="Design name"
            value={form.values.name}
            error={form.submitCount > 0 && form.errors.name}
            characterLimit={MAX_NAME_LENGTH}
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onChangeText={form.handleChange('name')}
            onSubmitEditing={form.submitForm}
          />
          <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      )}
    </FormSheet>
  );
}

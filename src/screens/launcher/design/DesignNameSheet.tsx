import { Formik } from 'formik';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { MAX_NAME_LENGTH } from '../../../constants/launcher';
import { nameSchema } from '../../../domain/launcher/schemas';
import { getFieldErrors } from '../../../domain/validation';

const FORM_SCHEMA = Joi.object({ name: nameSchema });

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
    <Sheet isOpen={initialName !== undefined} title={title} onClose={onClose}>
      <Formik
        initialValues={{ name: initialName ?? '' }}
        enableReinitialize
        validate={values => getFieldErrors(FORM_SCHEMA, values)}
        onSubmit={({ name }) => onSubmit(name.trim())}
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
      </Formik>
    </Sheet>
  );
}

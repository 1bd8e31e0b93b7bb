import { Formik, type FormikProps } from 'formik';
import Joi from 'joi';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { COLORS } from '../../constants/theme';
import { getFieldErrors } from '../../domain/validation';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextButton } from '../TextButton';

interface FormSheetProps<Values> {
  isOpen: boolean;
  title: string;
  initialValues: Values;
  schema: Joi.ObjectSchema<Values>;
  children(form: FormikProps<Values>): ReactNode;
  /** Receives the values as `schema` converts them. The owner closes the sheet. */
  onSubmit(values: Values): unknown;
  onClose(): void;
}

/** A sheet with a form, which asks before a dismissal discards edited values. */
export function FormSheet<Values extends object>({
  isOpen,
  title,
  initialValues,
  schema,
  children,
  onSubmit,
  onClose,
}: FormSheetProps<Values>): ReactElement {
  const formRef = useRef<FormikProps<Values>>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  // Return reaches the field during a submission and during the closing animation.
  const submission = useRef({ isOpen, isRunning: false });

  useEffect(() => {
    submission.current.isOpen = isOpen;
  }, [isOpen]);

  const handleSubmit = async (values: Values) => {
    if (submission.current.isOpen && !submission.current.isRunning) {
      submission.current.isRunning = true;
      await onSubmit(Joi.attempt(values, schema));
      submission.current.isRunning = false;
    }
  };

  const handleDismiss = () => (formRef.current?.dirty ? setIsConfirming(!isConfirming) : onClose());

  const handleDiscard = () => {
    formRef.current?.resetForm();
    setIsConfirming(false);
    onClose();
  };

  // The question replaces the fields inside Formik, because a second sheet would unmount the form's state.
  const confirmation = (
    <>
      <Button label="Discard" variant="destructive" onPress={handleDiscard} />
      <TextButton label="Keep editing" color={COLORS.textMuted} onPress={() => setIsConfirming(false)} />
    </>
  );

  return (
    <Sheet isOpen={isOpen} title={isConfirming ? 'Discard your changes?' : title} onClose={handleDismiss}>
      <Formik
        innerRef={formRef}
        initialValues={initialValues}
        enableReinitialize
        validate={values => getFieldErrors(schema, values)}
        onSubmit={handleSubmit}
      >
        {form => (isConfirming ? confirmation : children(form))}
      </Formik>
    </Sheet>
  );
}

import Joi from 'joi';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { toStorableText } from '../utils/toStorableText';

interface TextRules {
  maxLength: number;
  /** The error for blank text. Without it, blank text is valid. */
  requiredMessage?: string;
}

/** Trimmed text whose length is counted in graphemes, so that an emoji is one character. */
export function createTextSchema({ maxLength, requiredMessage }: TextRules): Joi.StringSchema {
  const schema = Joi.string()
    .trim()
    .custom(toStorableText)
    .custom((text: string, helpers) =>
      countGraphemes(text) > maxLength
        ? helpers.message({ custom: `Use ${maxLength} characters or fewer.` })
        : text,
    );
  return requiredMessage ? schema.messages({ 'string.empty': requiredMessage }) : schema.allow('');
}

/** The first error of each field, in the shape that Formik's `validate` returns. */
export function getFieldErrors(schema: Joi.ObjectSchema, values: object): Record<string, string> {
  const { error } = schema.validate(values, { abortEarly: false, allowUnknown: true });
  const errors: Record<string, string> = {};
  for (const detail of error?.details ?? []) {
    errors[String(detail.path[0])] ??= detail.message;
  }
  return errors;
}

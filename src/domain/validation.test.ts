import Joi from 'joi';
import { createTextSchema, getFieldErrors } from './validation';

const schema = Joi.object({ name: createTextSchema({ maxLength: 2, requiredMessage: 'Enter a name.' }) });

test('counts a joined emoji as one character', () => {
  expect(getFieldErrors(schema, { name: '👩‍👩‍👧🇬🇧' })).toEqual({});
});

test('rejects text over the maximum length', () => {
  expect(getFieldErrors(schema, { name: 'abc' })).toEqual({ name: 'Use 2 characters or fewer.' });
});

test('rejects required text that holds only spaces', () => {
  expect(getFieldErrors(schema, { name: '   ' })).toEqual({ name: 'Enter a name.' });
});

test('accepts blank text when it is optional', () => {
  expect(createTextSchema({ maxLength: 2 }).validate(' ')).toEqual({ value: '' });
});

test('replaces NUL and unpaired surrogates, and keeps whole emoji', () => {
  expect(createTextSchema({ maxLength: 9 }).validate('a\0\ud83d😀').value).toBe('a\uFFFD\uFFFD😀');
});

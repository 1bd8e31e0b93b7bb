import { expect, test } from 'vitest';
import { parseConfig } from './config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://db.example.com/quietline',
  SMTP_URL: 'smtps://smtp.example.com',
  FEEDBACK_FROM: 'feedback@example.com',
  FEEDBACK_TO: 'owner@example.com',
};

test('uses the defaults for missing and empty optional settings', () => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, PORT: '' })).toEqual({
    ...REQUIRED_SETTINGS,
    PORT: 3000,
    RATE_LIMIT_MAX: 60,
    TRUST_PROXY: 0,
  });
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['SMTP_URL', 'smtp.example.com:465'],
  ['FEEDBACK_FROM', 'feedback'],
  ['FEEDBACK_TO', 'owner@example.com\nBcc: other@example.com'],
  ['PORT', '70000'],
  ['RATE_LIMIT_MAX', '0'],
  ['TRUST_PROXY', 'true'],
])('names an invalid %s without repeating its value', (name, value) => {
  const parseInvalidConfig = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value });

  expect(parseInvalidConfig).toThrow(`${name} must be`);
  expect(parseInvalidConfig).not.toThrow(value);
});

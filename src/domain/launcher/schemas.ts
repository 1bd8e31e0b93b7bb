import Joi from 'joi';
import { MAX_NAME_LENGTH } from '../../constants/launcher';
import { createTextSchema } from '../validation';
import { parseColor } from './colors';
import { parseCustomLink, type LinkRefusal } from './parseCustomLink';

const MAX_SHORTCUT_NAME_LENGTH = 100;

const COLOR_MESSAGE = 'Enter a colour such as #1a1a1a or white.';

const LINK_MESSAGES: Record<LinkRefusal, string> = {
  empty: 'Enter a link.',
  tooLong: 'That link is too long.',
  malformed: 'That doesn’t look like a link. Try something like spotify:// or example.com.',
  unsafeScheme: 'This kind of link runs code or reads files, so it can’t go in your launcher.',
  ownScheme: 'That link opens Quietline. Pick Quietline, Focus or Borrow from the app list instead.',
};

/** An entry's label or a design's name. */
export const nameSchema = createTextSchema({ maxLength: MAX_NAME_LENGTH, requiredMessage: 'Enter a name.' });

export const shortcutNameSchema = createTextSchema({
  maxLength: MAX_SHORTCUT_NAME_LENGTH,
  requiredMessage: 'Enter the shortcut’s name.',
});

/** Its validated value is the URL to open. */
export const linkSchema = Joi.string()
  .custom((text: string, helpers) => {
    const link = parseCustomLink(text);
    return link.status === 'valid' ? link.url : helpers.message({ custom: LINK_MESSAGES[link.status] });
  })
  .messages({ 'string.empty': LINK_MESSAGES.empty });

/** Its validated value is `#rrggbb`. */
export const colorSchema = Joi.string()
  .custom((text: string, helpers) => parseColor(text) ?? helpers.message({ custom: COLOR_MESSAGE }))
  .messages({ 'string.empty': COLOR_MESSAGE });

import Joi from 'joi';
import type { FilterHealthMessage, Platform } from '../../types/filters';
import type { PageMessage } from '../../types/social';
import { getFilterKeys } from './filterPacks';
import { SITES } from './sites';
import { getHost } from './siteUrls';

const MAX_MESSAGE_LENGTH = 200;

const healthMessageSchema = Joi.object<FilterHealthMessage>({
  type: Joi.valid('filterHealth'),
  filterKey: Joi.valid(Joi.in('$filterKeys')),
  isWorking: Joi.boolean(),
}).prefs({ presence: 'required', convert: false });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Any page can post to the bridge, so this is null for all but a report from `platform` on one of its filters. */
export function parseHealthMessage(
  platform: Platform,
  { senderUrl, data }: PageMessage,
): FilterHealthMessage | null {
  if (!SITES[platform].siteHosts.includes(getHost(senderUrl)) || data.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  const context = { filterKeys: getFilterKeys(platform) };
  const { error, value } = healthMessageSchema.validate(parseJson(data), { context });
  return error ? null : value;
}

export type LinkRefusal = 'empty' | 'tooLong' | 'malformed' | 'unsafeScheme' | 'ownScheme';

type ParsedLink = { status: 'valid'; url: string } | { status: LinkRefusal };

const MAX_LINK_LENGTH = 2000;
const OWN_SCHEME = 'quietline';
const UNSAFE_SCHEMES = ['javascript', 'file', 'data'];

const WEB_ADDRESS = /^[^\s:/?#@.]+(\.[^\s:/?#@.]+)+(:\d+)?([/?#].*)?$/;
const SCHEME_AND_REST = /^([a-z][a-z\d+.-]*)(?::(.*))?$/i;
const AUTHORITY_AND_PATH = /^(\/\/[^/?#]*)?(.*)$/;
const CHARACTERS_TO_ENCODE = /[^\w\-.~:/?#[\]@!$&'()*+,;=%]+|%(?![\da-f]{2})/gi;
/** Zero-width spaces and direction marks, which Contacts and chat apps put around copied text. */
const INVISIBLE_MARKS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
/** With the u flag this matches no complete pair. `encodeURIComponent` throws on what it matches. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Turns what people type or paste (`Spotify`, `spotify:`, `example.com/path`) into a URL that iOS accepts. */
export function parseCustomLink(input: string): ParsedLink {
  const text = input.replace(INVISIBLE_MARKS, '').trim();
  if (text === '') {
    return { status: 'empty' };
  }
  if (text.length > MAX_LINK_LENGTH) {
    return { status: 'tooLong' };
  }

  const [, typedScheme, rest = ''] =
    SCHEME_AND_REST.exec(WEB_ADDRESS.test(text) ? `https://${text}` : text) ?? [];
  const scheme = typedScheme?.toLowerCase();
  if (scheme === undefined || LONE_SURROGATE.test(text)) {
    return { status: 'malformed' };
  }
  if (UNSAFE_SCHEMES.includes(scheme)) {
    return { status: 'unsafeScheme' };
  }
  if (scheme === OWN_SCHEME) {
    return { status: 'ownScheme' };
  }

  const [, authority = '', path = ''] = AUTHORITY_AND_PATH.exec(/^\/?$/.test(rest) ? '//' : rest) ?? [];
  const lacksHost = /^https?$/.test(scheme) && authority.length <= '//'.length;
  if (lacksHost || /\s/.test(authority)) {
    return { status: 'malformed' };
  }
  // The authority stays as typed, because iOS converts an international host name to Punycode itself.
  return {
    status: 'valid',
    url: `${scheme}:${authority}${path.replace(CHARACTERS_TO_ENCODE, encodeURIComponent)}`,
  };
}

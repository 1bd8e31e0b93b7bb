const CONTACT_LINK = /^(mailto|tel|sms):\/*([^?]*)/;

interface ContactLink {
  scheme: 'mailto' | 'tel' | 'sms';
  /** Empty in a share link, which leaves the choice to the user. */
  recipient: string;
}

/** Null unless `url`, with its scheme in lower case, starts an email, a call or a text message. */
export function parseContactLink(url: string): ContactLink | null {
  const [, scheme, encodedRecipient = ''] = CONTACT_LINK.exec(url) ?? [];
  if (!scheme) {
    return null;
  }
  // URLSearchParams tolerates invalid escapes, and ends the value at the "&body=" of iOS's sms links.
  const recipient = new URLSearchParams(`to=${encodedRecipient.replaceAll('+', '%2B')}`).get('to') ?? '';
  return { scheme: scheme as ContactLink['scheme'], recipient };
}

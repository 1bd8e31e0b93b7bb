import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { parseContactLink } from '../../domain/social/parseContactLink';
import { getHost } from '../../domain/social/siteUrls';
import { useAppDispatch } from '../../hooks/useAppStore';
import { openExternalUrl } from '../../store/app/openExternalUrl';

const CONTACT_LABELS = { mailto: 'Write an email', tel: 'Call', sms: 'Write a text' };

interface ExternalLinkSheetProps {
  url: string | null;
  onClose(): void;
}

function describeLink(url: string): { message: string; label: string } {
  const contact = parseContactLink(url);
  if (contact) {
    const message = `This link is addressed to ${contact.recipient || 'anyone you choose'}.`;
    return { message, label: CONTACT_LABELS[contact.scheme] };
  }
  return {
    message: `This link goes to ${getHost(url)}, where your filters don’t apply.`,
    label: 'Open in Safari',
  };
}

/** A page can simulate a tap on a link, so leaving the app always takes a tap on this sheet. */
export function ExternalLinkSheet({ url, onClose }: ExternalLinkSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { message, label } = describeLink(url ?? '');
  const handleOpen = () => url && dispatch(openExternalUrl(url));

  return (
    <ActionSheet
      isOpen={url !== null}
      title="Leave Quietline?"
      message={message}
      actions={[{ label, icon: ExternalLink, variant: 'primary', onPress: handleOpen }]}
      cancelLabel="Stay here"
      onClose={onClose}
    />
  );
}

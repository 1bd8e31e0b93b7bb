import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { getHost } from '../../domain/social/siteUrls';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { toastRequested } from '../../store/app/slice';

interface ExternalLinkSheetProps {
  url: string | null;
  onClose(): void;
}

/** A page can simulate a tap on a link, so leaving the app always takes a tap on this sheet. */
export function ExternalLinkSheet({ url, onClose }: ExternalLinkSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { systemLinks } = useServices();

  const handleOpen = () =>
    url && systemLinks.openWebsite(url).catch(() => dispatch(toastRequested('That link didn’t open.')));

  return (
    <ActionSheet
      isOpen={url !== null}
      title="Leave Quietline?"
      message={`This link goes to ${getHost(url ?? '')}, where your filters don’t apply.`}
      actions={[{ label: 'Open in Safari', icon: ExternalLink, variant: 'primary', onPress: handleOpen }]}
      cancelLabel="Stay here"
      onClose={onClose}
    />
  );
}

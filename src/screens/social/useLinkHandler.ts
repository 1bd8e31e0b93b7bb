import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { decideLink } from '../../domain/social/linkPolicy';
import { SITES } from '../../domain/social/sites';
import { buildLeaveRedirectScript } from '../../domain/social/siteUrls';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { SiteViewHandle } from '../../services/SiteView';
import { toastRequested } from '../../store/app/slice';
import type { Platform } from '../../types/filters';
import type { NavigationRequest } from '../../types/social';

interface LinkHandler {
  /** A link that would leave the app, until the user has decided about it. */
  externalUrl: string | null;
  clearExternalUrl(): void;
  loadUrl(url: string): void;
  handleRequest(request: NavigationRequest): boolean;
}

/** Carries out the decisions of `decideLink`. */
export function useLinkHandler(
  platform: Platform,
  currentUrl: string,
  view: RefObject<SiteViewHandle | null>,
): LinkHandler {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pendingUrl = useRef<string | null>(null);
  const [externalUrl, setExternalUrl] = useState<string | null>(null);

  const loadUrl = (url: string) => {
    pendingUrl.current = url;
    view.current?.loadUrl(url);
  };

  const handleRequest = (request: NavigationRequest) => {
    const decision = decideLink(request, { platform, currentUrl, pendingUrl: pendingUrl.current });
    if (!request.isTopFrame) {
      return decision.type === 'allow';
    }
    pendingUrl.current = null;
    switch (decision.type) {
      case 'allow':
        return true;
      case 'loadHere':
        loadUrl(decision.url);
        return false;
      case 'openPlatform':
        // A covered page keeps running, and must not stack screens on top of the one in use.
        if (navigation.isFocused()) {
          navigation.push('Browser', { platform: decision.platform, url: decision.url });
        }
        break;
      case 'offerExternal':
        setExternalUrl(decision.url);
        break;
      case 'refuseAppLink':
        // Some websites try their app on every load, which needs no explanation.
        if (request.cause !== 'other') {
          dispatch(toastRequested('That link leads to an app, so it wasn’t opened.'));
        }
        break;
    }
    view.current?.runScript(buildLeaveRedirectScript(platform));
    return false;
  };

  // An in-page navigation makes no request, and can lead from Facebook's sign-in for Instagram to Facebook's feed.
  const leaveOtherPlatform = useEffectEvent(() => {
    const request: NavigationRequest = { url: currentUrl, cause: 'other', isTopFrame: true };
    if (decideLink(request, { platform, currentUrl, pendingUrl: null }).type === 'openPlatform') {
      handleRequest(request);
      loadUrl(SITES[platform].homeUrl);
    }
  });
  useEffect(() => leaveOtherPlatform(), [currentUrl]);

  return { externalUrl, clearExternalUrl: () => setExternalUrl(null), loadUrl, handleRequest };
}

import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { COLORS } from '../../constants/theme';
import { SITES } from '../../domain/social/sites';
import { getHost } from '../../domain/social/siteUrls';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import type { SiteViewHandle } from '../../services/SiteView';
import type { Platform } from '../../types/filters';
import { AddressBar } from './AddressBar';
import { BrowserToolbar } from './BrowserToolbar';
import { ExternalLinkSheet } from './ExternalLinkSheet';
import { FilterSheet } from './FilterSheet';
import { PageFailureView } from './PageFailureView';
import { useLinkHandler } from './useLinkHandler';
import { usePageFilters } from './usePageFilters';
import { usePageStatus } from './usePageStatus';

interface BrowserProps {
  platform: Platform;
  initialUrl: string;
}

/** Not framed by `Screen`, because the web view avoids the keyboard by itself. */
export function Browser({ platform, initialUrl }: BrowserProps): ReactElement {
  const { SiteView } = useServices().views;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const view = useRef<SiteViewHandle>(null);
  const page = usePageStatus(initialUrl);
  const links = useLinkHandler(platform, page.url, view);
  const filters = usePageFilters(platform, view);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { homeUrl, messagesUrl } = SITES[platform];
  const host = getHost(page.url);

  const openUrl = page.failure ? page.restart : links.loadUrl;
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <AddressBar
        host={host}
        progress={page.failure ? 1 : page.progress}
        onClose={navigation.goBack}
        onReload={() => (page.failure ? page.restart() : view.current?.reload())}
        onShowFilters={() => setIsSheetOpen(true)}
      />
      <View style={styles.page}>
        {page.failure ? (
          <PageFailureView
            platform={platform}
            failure={page.failure}
            onRetry={page.restart}
            onOpenHome={page.url === homeUrl ? undefined : () => page.restart(homeUrl)}
          />
        ) : (
          <SiteView
            key={page.viewKey}
            ref={view}
            initialUrl={page.url}
            pageScript={filters.pageScript}
            onRequest={request => {
              filters.handleRequest(request);
              return links.handleRequest(request);
            }}
            onPageChange={page.handlePageChange}
            onProgress={page.handleProgress}
            onLoad={filters.handleLoad}
            onLoadError={page.handleLoadError}
            onProcessTermination={page.handleProcessTermination}
            onMessage={filters.handleMessage}
          />
        )}
      </View>
      <BrowserToolbar
        host={host}
        hasPage={!page.failure}
        canGoBack={page.canGoBack}
        onBack={() => view.current?.goBack()}
        onOpenMessages={messagesUrl ? () => openUrl(messagesUrl) : undefined}
      />
      {/* The page closes before Sign out, so that it cannot store its session again. */}
      <FilterSheet
        platform={platform}
        isOpen={isSheetOpen}
        onClose={closeSheet}
        onSignOut={navigation.goBack}
      >
        <Button label="Done" onPress={closeSheet} />
      </FilterSheet>
      <ExternalLinkSheet url={links.externalUrl} onClose={links.clearExternalUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.screen },
  page: { flex: 1 },
});

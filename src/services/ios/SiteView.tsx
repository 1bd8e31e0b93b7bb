import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { COLORS } from '../../constants/theme';
import type { NavigationCause } from '../../types/social';
import type { SiteViewProps } from '../SiteView';

const CAUSES: Record<WebViewNavigation['navigationType'], NavigationCause> = {
  click: 'tap',
  formsubmit: 'form',
  formresubmit: 'form',
  backforward: 'history',
  reload: 'history',
  other: 'other',
};

// The library hands a URL outside this list to Linking without asking onShouldStartLoadWithRequest.
const ALL_ORIGINS = ['*'];

// The library would cover the page with a white spinner during reload().
const renderEmptyView = () => <View />;

export function SiteView({
  ref,
  initialUrl,
  pageScript,
  onRequest,
  onPageChange,
  onProgress,
  onLoad,
  onLoadError,
  onProcessTermination,
  onMessage,
}: SiteViewProps): ReactElement {
  const webView = useRef<WebView>(null);
  const [source, setSource] = useState<{ uri: string; method?: 'GET' }>({ uri: initialUrl });

  useImperativeHandle(ref, () => ({
    goBack: () => webView.current?.goBack(),
    reload: () => webView.current?.reload(),
    // An equal source is ignored, so the default method is alternately stated and omitted.
    loadUrl: uri => setSource(previous => (previous.method ? { uri } : { uri, method: 'GET' })),
    runScript: script => webView.current?.injectJavaScript(script),
  }));

  return (
    <WebView
      ref={webView}
      source={source}
      originWhitelist={ALL_ORIGINS}
      injectedJavaScriptBeforeContentLoaded={pageScript}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      allowsLinkPreview={false}
      mediaPlaybackRequiresUserAction={false}
      decelerationRate="normal"
      renderLoading={renderEmptyView}
      renderError={renderEmptyView}
      style={styles.webView}
      onShouldStartLoadWithRequest={({ url, navigationType, isTopFrame }) =>
        onRequest({ url, cause: CAUSES[navigationType], isTopFrame })
      }
      onOpenWindow={({ nativeEvent }) =>
        onRequest({ url: nativeEvent.targetUrl, cause: 'newWindow', isTopFrame: true })
      }
      onNavigationStateChange={onPageChange}
      onLoadProgress={({ nativeEvent }) => {
        // A cancelled redirect restores the previous URL without a navigation state event.
        onPageChange(nativeEvent);
        onProgress(nativeEvent.progress);
      }}
      onLoad={onLoad}
      onError={onLoadError}
      onContentProcessDidTerminate={onProcessTermination}
      onMessage={({ nativeEvent }) => onMessage({ senderUrl: nativeEvent.url, data: nativeEvent.data })}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: COLORS.screen },
});

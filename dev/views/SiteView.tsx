import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useAppStore } from '../../src/hooks/useAppStore';
import type { SiteViewProps } from '../../src/services/SiteView';
import type { NavigationCause } from '../../src/types/social';
import { FAILURE_LINKS, runPageScript, writeSamplePage } from '../samplePages/writeSamplePage';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** Shows sample pages with the real page script. Nothing is requested from the network. */
export function SiteView({ ref, ...props }: SiteViewProps): ReactElement {
  const store = useAppStore();
  const frame = useRef<HTMLIFrameElement>(null);
  const [{ urls, loadCount }, setHistory] = useState({ urls: [props.initialUrl], loadCount: 0 });
  const url = urls.at(-1) ?? props.initialUrl;

  function navigate(nextUrls: string[], cause: NavigationCause): void {
    if (props.onRequest({ url: nextUrls.at(-1) ?? url, cause, isTopFrame: true })) {
      setHistory({ urls: nextUrls, loadCount: loadCount + 1 });
    }
  }

  useImperativeHandle(ref, () => ({
    goBack: () => navigate(urls.slice(0, -1), 'history'),
    reload: () => navigate(urls, 'history'),
    loadUrl: nextUrl => navigate([...urls, nextUrl], 'other'),
    runScript: script =>
      frame.current?.contentWindow && runPageScript(frame.current.contentWindow, url, script),
  }));

  const handleClick = useEffectEvent((event: MouseEvent) => {
    event.preventDefault();
    const href = (event.target as Element).closest('a')?.getAttribute('href');
    if (href === FAILURE_LINKS.slowLoad) {
      props.onProgress(0.6);
    } else if (href === FAILURE_LINKS.loadError) {
      props.onLoadError();
    } else if (href === FAILURE_LINKS.termination) {
      props.onProcessTermination();
    } else if (href) {
      navigate([...urls, new URL(href, url).href], 'tap');
    }
  });

  const loadPage = useEffectEvent((frameWindow: Window) => {
    props.onPageChange({ url, canGoBack: urls.length > 1 });
    if (!store.getState().app.isConnected) {
      props.onLoadError();
      return;
    }
    const postMessage = (data: string) => props.onMessage({ senderUrl: url, data });
    Object.assign(frameWindow, { ReactNativeWebView: { postMessage } });
    writeSamplePage(frameWindow, url, props.pageScript);
    frameWindow.document.addEventListener('click', event => handleClick(event));
    props.onProgress(1);
    props.onLoad();
  });

  useEffect(() => {
    if (frame.current?.contentWindow) {
      loadPage(frame.current.contentWindow);
    }
  }, [loadCount]);

  return <iframe key={loadCount} ref={frame} title="Website" style={FRAME_STYLE} />;
}

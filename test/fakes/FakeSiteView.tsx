import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { SiteViewProps } from '../../src/services/SiteView';
import type { NavigationCause } from '../../src/types/social';

/** What a test can read and trigger. It is the `page` prop of the view with the test id `site-view`. */
export interface FakePage {
  /** The back list; the last entry is the current page. */
  urls: string[];
  /** The scripts that have run in the current page, in order. */
  scripts: string[];
  loadCount: number;
  /** The page asks to navigate. */
  navigate(url: string, cause: NavigationCause): void;
  getProps(): SiteViewProps;
}

function createFakePage(getProps: () => SiteViewProps): FakePage & { goBack(): void } {
  const scriptsByIndex: string[][] = [];

  function showPage(): void {
    page.scripts = scriptsByIndex[page.urls.length - 1] ?? [];
    page.loadCount += 1;
    getProps().onPageChange({ url: page.urls.at(-1) ?? '', canGoBack: page.urls.length > 1 });
    getProps().onProgress(1);
    getProps().onLoad();
  }

  const page = {
    urls: [] as string[],
    scripts: [] as string[],
    loadCount: 0,
    getProps,
    navigate(url: string, cause: NavigationCause) {
      if (getProps().onRequest({ url, cause, isTopFrame: true }) && cause !== 'newWindow') {
        if (cause !== 'history') {
          page.urls.push(url);
        }
        scriptsByIndex[page.urls.length - 1] = [getProps().pageScript];
        showPage();
      }
    },
    // Like WebKit's back-forward cache, this restores the page without running `pageScript` again.
    goBack() {
      const url = page.urls.at(-2);
      if (url && getProps().onRequest({ url, cause: 'history', isTopFrame: true })) {
        page.urls.pop();
        showPage();
      }
    },
  };
  return page;
}

export function FakeSiteView(props: SiteViewProps): ReactElement {
  const latestProps = useRef(props);
  latestProps.current = props;
  const page = useRef(createFakePage(() => latestProps.current)).current;

  useImperativeHandle(props.ref, () => ({
    goBack: page.goBack,
    reload: () => page.navigate(page.urls.at(-1) ?? '', 'history'),
    loadUrl: url => Promise.resolve().then(() => page.navigate(url, 'other')),
    runScript: script => page.scripts.push(script),
  }));
  useEffect(() => page.navigate(latestProps.current.initialUrl, 'other'), [page]);

  return <View testID="site-view" {...{ page }} />;
}

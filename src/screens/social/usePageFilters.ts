import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { buildPageScript } from '../../domain/social/buildPageScript';
import { parseHealthMessage } from '../../domain/social/parseHealthMessage';
import { getEnabledFilterKeys } from '../../domain/social/socialSettings';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { SiteViewHandle } from '../../services/SiteView';
import { selectPlatformSettings } from '../../store/social/selectors';
import { filterHealthReported } from '../../store/social/slice';
import type { Platform } from '../../types/filters';
import type { NavigationRequest, PageMessage } from '../../types/social';

interface PageFilters {
  pageScript: string;
  handleRequest(request: NavigationRequest): void;
  handleLoad(): void;
  handleMessage(message: PageMessage): void;
}

/** Keeps the open page's filters equal to the settings, and stores the page's health reports. */
export function usePageFilters(platform: Platform, view: RefObject<SiteViewHandle | null>): PageFilters {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => selectPlatformSettings(state, platform));
  const pageScript = useMemo(
    () => buildPageScript(platform, getEnabledFilterKeys(settings)),
    [platform, settings],
  );
  const appliedScript = useRef(pageScript);
  const haveFiltersChanged = useRef(false);
  const isRestoringPage = useRef(false);

  useEffect(() => {
    if (appliedScript.current !== pageScript) {
      appliedScript.current = pageScript;
      haveFiltersChanged.current = true;
      view.current?.runScript(pageScript);
    }
  }, [pageScript, view]);

  return {
    pageScript,
    handleRequest({ cause, isTopFrame }) {
      if (isTopFrame) {
        isRestoringPage.current = cause === 'history';
      }
    },
    // WebKit's back-forward cache restores a page with the filters that it had when it was left.
    handleLoad() {
      if (isRestoringPage.current && haveFiltersChanged.current) {
        view.current?.runScript(pageScript);
      }
      isRestoringPage.current = false;
    },
    handleMessage(message) {
      const report = parseHealthMessage(platform, message);
      if (report) {
        dispatch(
          filterHealthReported({ platform, filterKey: report.filterKey, isWorking: report.isWorking }),
        );
      }
    },
  };
}

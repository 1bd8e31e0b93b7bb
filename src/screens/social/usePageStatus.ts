import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { MINUTE_MS } from '../../constants/time';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { PageState } from '../../services/SiteView';

/** A page that ends its process twice within this interval is not reloaded automatically again. */
const TERMINATION_INTERVAL_MS = MINUTE_MS;

export type PageFailure = 'loadFailed' | 'terminated';

interface PageStatus extends PageState {
  progress: number;
  failure: PageFailure | null;
  /** Changes when the view has to be created again. */
  viewKey: number;
}

interface PageStatusControls {
  restart(url?: string): void;
  handlePageChange(page: PageState): void;
  handleProgress(progress: number): void;
  handleLoadError(): void;
  handleProcessTermination(): void;
}

export function usePageStatus(initialUrl: string): PageStatus & PageStatusControls {
  const { clock } = useServices();
  const isConnected = useAppSelector(state => state.app.isConnected);
  const lastTerminatedAt = useRef(-Infinity);
  const [status, setStatus] = useState<PageStatus>({
    url: initialUrl,
    canGoBack: false,
    progress: 0,
    failure: isConnected ? null : 'loadFailed',
    viewKey: 0,
  });

  const update = (change: Partial<PageStatus>) => setStatus(previous => ({ ...previous, ...change }));
  const fail = (failure: PageFailure) => update({ failure, canGoBack: false, progress: 1 });
  const restart = (url = status.url) =>
    update({ url, canGoBack: false, progress: 0, failure: null, viewKey: status.viewKey + 1 });

  const retryFailedLoad = useEffectEvent(() => status.failure === 'loadFailed' && restart());
  useEffect(() => {
    if (isConnected) {
      retryFailedLoad();
    }
  }, [isConnected]);

  return {
    ...status,
    restart,
    // The web view has no URL before its first page and after a failed first load.
    handlePageChange: ({ url, canGoBack }) => url.startsWith('https:') && update({ url, canGoBack }),
    handleProgress: progress => update({ progress }),
    handleLoadError: () => fail('loadFailed'),
    handleProcessTermination() {
      const isRepeated = clock.now() - lastTerminatedAt.current < TERMINATION_INTERVAL_MS;
      lastTerminatedAt.current = clock.now();
      return isRepeated ? fail('terminated') : restart();
    },
  };
}

import type { Ref } from 'react';
import type { NavigationRequest, PageMessage } from '../types/social';

export interface SiteViewHandle {
  goBack(): void;
  reload(): void;
  /** A load that the app starts never opens a native app through a universal link. */
  loadUrl(url: string): void;
  /** Runs `script` once in the current page. */
  runScript(script: string): void;
}

export interface PageState {
  url: string;
  canGoBack: boolean;
}

/** A web view with persistent cookies that fills its parent. */
export interface SiteViewProps {
  ref: Ref<SiteViewHandle>;
  /** Read on mount only. */
  initialUrl: string;
  /** Runs in the top frame at the start of every later page load. */
  pageScript: string;
  /** Returns whether the navigation may go ahead. The result is ignored for `newWindow`, which never does. */
  onRequest(request: NavigationRequest): boolean;
  onPageChange(page: PageState): void;
  /** From 0 to 1. */
  onProgress(progress: number): void;
  /** Called after a page load and after an in-page navigation. */
  onLoad(): void;
  onLoadError(): void;
  onProcessTermination(): void;
  onMessage(message: PageMessage): void;
}

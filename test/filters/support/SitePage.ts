export interface PageRequest {
  url: string;
  html: string;
  /** Runs at document start, before the page's own scripts. */
  script: string;
  contentSecurityPolicy?: string;
}

/** What the tests need from a browser, so that they run in both Chromium and WebKit. */
export interface SitePage {
  /** Serves `html` as `url`. No other request leaves the page. */
  open(request: PageRequest): Promise<void>;
  /** Runs `script` in the open page, as the app does when a switch changes. */
  inject(script: string): Promise<void>;
  /** `callback` is serialized, so it can use nothing but `argument` and the page's globals. */
  evaluate<Result, Argument = undefined>(
    callback: (argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result>;
  /** Turns the wheel over the middle of the viewport. */
  scrollDown(distance: number): Promise<void>;
}

export const VIEWPORT = { width: 390, height: 844 };

export type Platform = 'instagram' | 'youtube' | 'x' | 'reddit' | 'tiktok' | 'facebook';

export type FilterKey = 'feed' | 'shortVideo' | 'recommendations' | 'comments' | 'likeCounts';

/** The only message that the page script posts. */
export interface FilterHealthMessage {
  type: 'filterHealth';
  filterKey: FilterKey;
  isWorking: boolean;
}

/** The routines of the page script, for what CSS cannot do. */
export type RoutineName =
  | 'showNote'
  | 'replaceFeed'
  | 'lockPager'
  | 'detectPager'
  | 'markConversationRows'
  | 'markEnclosingBlocks'
  | 'markFollowingRows'
  | 'styleShadowRoots'
  | 'pauseShadowMedia';

/** One rule of a filter. A filter has several when its parts apply on different routes. */
export interface FilterPack {
  version: number;
  platform: Platform;
  filterKey: FilterKey;
  description: string;
  /** Regular expressions for the whole path, without its trailing slash. */
  routes: string[];
  /** Routes on which the pack stays active if it already is, for a page that rewrites its own URL. */
  retainedRoutes?: string[];
  /** A query parameter that turns one of `routes` into a direct link, where the pack does not apply. */
  excludedParameter?: string;
  css: string;
  /** A name, because source text would need `eval`, which the sites' content security policies forbid. */
  script?: RoutineName;
  /** The elements that `script` works on. Defaults to those that `css` hides. */
  scriptSelector?: string;
  /** What must exist on `routes` once `renderedSelector` matches. */
  requiredSelector?: string;
  /** Evidence that the page has rendered and should hold the feature. */
  renderedSelector?: string;
}

/** The fields of a pack that are sent to the page. */
export type PagePack = Omit<FilterPack, 'version' | 'platform' | 'description'>;

export interface PageScriptConfig {
  hosts: readonly string[];
  packs: PagePack[];
}

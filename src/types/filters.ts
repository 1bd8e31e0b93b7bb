export type Platform = 'instagram' | 'youtube' | 'x' | 'reddit' | 'tiktok' | 'facebook';

export type FilterKey = 'feed' | 'shortVideo' | 'recommendations' | 'comments' | 'likeCounts';

/** The only message that the page script posts. */
export interface FilterHealthMessage {
  type: 'filterHealth';
  filterKey: FilterKey;
  isWorking: boolean;
}

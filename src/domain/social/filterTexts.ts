import type { FilterKey, Platform } from '../../types/filters';

interface FilterText {
  name: string;
  detail?: string;
}

const COMMON_TEXTS: Record<FilterKey, FilterText> = {
  feed: { name: 'Home feed' },
  shortVideo: { name: 'Reels' },
  recommendations: { name: 'Recommendations' },
  comments: { name: 'Comments' },
  likeCounts: { name: 'Like counts' },
};

/** Each website's own words for its features. */
const PLATFORM_TEXTS: Record<Platform, Partial<Record<FilterKey, FilterText>>> = {
  instagram: {
    feed: { name: 'Home and Explore', detail: 'Stories, search and messages stay' },
    shortVideo: { name: 'Reels', detail: 'A reel sent to you still plays' },
    recommendations: { name: 'Recommendations', detail: 'Suggested accounts' },
  },
  youtube: {
    feed: { name: 'Home feed', detail: 'Search and subscriptions stay' },
    shortVideo: { name: 'Shorts', detail: 'The tab and the shelves' },
    recommendations: { name: 'Recommendations', detail: 'Related videos and up next' },
  },
  x: {
    feed: { name: 'Timeline and Explore', detail: 'Search and messages stay' },
    recommendations: { name: 'Recommendations', detail: 'Who to follow and Discover more' },
    comments: { name: 'Replies' },
  },
  reddit: {
    feed: { name: 'Home and Popular', detail: 'Communities and search stay' },
    recommendations: { name: 'Recommendations', detail: 'Related posts and communities' },
    likeCounts: { name: 'Vote counts' },
  },
  tiktok: {
    feed: { name: 'For You and Discover', detail: 'A video sent to you still plays' },
    recommendations: { name: 'Recommendations', detail: 'Suggestions under a video' },
  },
  facebook: {
    feed: { name: 'Home feed', detail: 'Groups, profiles and search stay' },
    shortVideo: { name: 'Reels', detail: 'A reel sent to you still plays' },
  },
};

export function getFilterText(platform: Platform, filterKey: FilterKey): FilterText {
  return PLATFORM_TEXTS[platform][filterKey] ?? COMMON_TEXTS[filterKey];
}

import { FILTER_KEYS } from '../../../src/domain/social/filterPacks';
import type { FixtureCase } from './FixtureCase';

export const REDDIT_CASES: FixtureCase[] = [
  {
    title: 'feed hides the front pages',
    fixture: 'reddit-feed',
    routes: ['/', '/best/', '/r/popular/', '/r/All/top/', '/news', '/t/baking/'],
    filterKeys: ['feed'],
    hidden: ['shreddit-post', 'shreddit-ad-post', 'hr'],
    visible: ['reddit-search-small'],
  },
  {
    title: 'feed hides Explore',
    fixture: 'reddit-explore',
    routes: ['/explore/'],
    filterKeys: ['feed'],
    hidden: ['#communities'],
    visible: ['reddit-search-small'],
  },
  {
    title: 'communities, profiles and search stay, without suggested communities',
    fixture: 'reddit-feed',
    routes: ['/r/bread/', '/r/allotment/', '/user/baker/', '/search/?q=loaf'],
    filterKeys: FILTER_KEYS,
    hidden: ['in-feed-community-recommendations'],
    visible: ['shreddit-post'],
  },
  {
    title: 'recommendations hides what follows a post',
    fixture: 'reddit-post',
    routes: ['/r/bread/comments/a1/first_loaf/'],
    filterKeys: ['recommendations'],
    hidden: ['#mosaic-pdp-feed', 'reddit-pdp-right-rail-post', '[slot=related-community-recommendation]'],
    visible: ['h1', '[slot=text-body]', 'shreddit-comment'],
  },
  {
    title: 'a linked post stays',
    fixture: 'reddit-post',
    routes: ['/r/bread/comments/a1/first_loaf/', '/r/popular/comments/a1/'],
    filterKeys: FILTER_KEYS,
    hidden: [],
    visible: ['h1', '[slot=text-body]', 'reddit-header-small'],
  },
  {
    title: 'comments hides the tree and the composer',
    fixture: 'reddit-post',
    routes: ['/r/bread/comments/a1/first_loaf/'],
    filterKeys: ['comments'],
    hidden: ['shreddit-comment', 'comment-body-header'],
    visible: ['h1', '[slot=text-body]', '#mosaic-pdp-feed'],
  },
  {
    title: 'likeCounts hides vote counts inside shadow roots',
    fixture: 'reddit-post',
    routes: ['/r/bread/comments/a1/first_loaf/'],
    filterKeys: ['likeCounts'],
    hidden: ['.vote-count'],
    visible: ['.comment-count', 'button'],
  },
  {
    title: 'the age and app prompts stay',
    fixture: 'reddit-prompts',
    routes: ['/', '/r/bread/'],
    filterKeys: FILTER_KEYS,
    hidden: [],
    visible: ['[role=dialog] button'],
  },
];

import { FILTER_KEYS } from '../../../src/domain/social/filterPacks';
import type { FixtureCase } from './FixtureCase';

export const FACEBOOK_CASES: FixtureCase[] = [
  {
    title: 'feed hides the rows after the tab bar',
    fixture: 'facebook-home',
    routes: ['/', '/home.php', '/watch/'],
    filterKeys: ['feed'],
    hidden: ['.post'],
    visible: ['#search', '[role=tab]'],
  },
  {
    title: 'shortVideo empties the Reels tab',
    fixture: 'facebook-home',
    routes: ['/'],
    filterKeys: ['shortVideo'],
    hidden: ['#reels-tab > *'],
    visible: ['#reels-tab', '#home-tab > *', '.post'],
  },
  {
    title: 'shortVideo hides the Reels feed',
    fixture: 'facebook-reel',
    routes: ['/reels/'],
    filterKeys: ['shortVideo'],
    hidden: ['.pager'],
    visible: ['#screen-root'],
  },
  {
    title: 'profiles, groups, search and linked posts stay',
    fixture: 'facebook-home',
    routes: ['/village.hall', '/groups/1', '/search/?q=fair', '/story.php?id=1', '/watch/?v=1'],
    filterKeys: FILTER_KEYS,
    hidden: [],
    visible: ['.post'],
  },
  {
    title: 'a linked reel stays',
    fixture: 'facebook-reel',
    routes: ['/reel/1', '/watch/?v=1', '/village.hall/videos/1/'],
    filterKeys: FILTER_KEYS,
    hidden: [],
    visible: ['video'],
  },
  {
    title: 'the login form and the notice about chats stay',
    fixture: 'facebook-notices',
    routes: ['/', '/login', '/messages/'],
    filterKeys: FILTER_KEYS,
    hidden: [],
    visible: ['input', '#chat-notice a'],
  },
];

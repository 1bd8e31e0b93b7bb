import {
  renderByline,
  renderHeader,
  renderHeading,
  renderIcon,
  renderMessages,
  renderPicture,
  renderTab,
  renderTopics,
  TOPICS,
  type SampleSite,
} from './parts';

const VIDEO_PATH = '/@sample/video/1';

const TILES = `<div class="tiles">${renderTopics(
  topic => `<a data-e2e="video-item" href="${VIDEO_PATH}">${renderPicture(topic, '9/16')}</a>`,
)}</div>`;

const VIDEO = `<div data-e2e="video-card">${renderPicture(TOPICS[0], '1')}${renderByline(TOPICS[0], TOPICS[0].title)}
  <div class="row"><div class="pill" data-e2e="play-side-like">${renderIcon('heart')}<span>9,204</span></div>
    <div class="pill" data-e2e="play-side-comment">${renderIcon('message')}310</div>
    <div class="pill" data-e2e="play-side-share">${renderIcon('share')}Share</div></div></div>`;

const PAGES: Record<string, string> = {
  '/discover': TILES,
  '/inbox': renderMessages(VIDEO_PATH),
  [VIDEO_PATH]: `${VIDEO}<div data-e2e="recommend-list">${renderHeading('You may like')}${TILES}</div>`,
};

const TABS = `<nav>${renderTab('/', 'home', 'For You')}${renderTab('/discover', 'search', 'Discover')}
  ${renderTab('/inbox', 'message', 'Inbox')}</nav>`;

export const renderTikTok: SampleSite = ({ pathname }) =>
  `${renderHeader('Clips')}<main>${PAGES[pathname] ?? VIDEO}</main>${TABS}`;

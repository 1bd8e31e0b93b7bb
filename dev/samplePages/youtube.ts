import {
  renderByline,
  renderHeader,
  renderHeading,
  renderIcon,
  renderPicture,
  renderTab,
  renderTopics,
  TOPICS,
  type SampleSite,
  type Topic,
} from './parts';

/** This video's related list has markup that the pack does not know, which causes "May not work right now". */
const REDESIGNED_VIDEO_ID = '3';

const renderVideoRow = (topic: Topic, index: number) =>
  `<a class="row video" href="/watch?v=${index}">${renderPicture(topic)}<div><b>${topic.title}</b><small>${topic.author}</small></div></a>`;

const GRID = `<ytm-rich-grid-renderer>
  ${renderTopics(
    (topic, index) => `<ytm-rich-item-renderer><a href="/watch?v=${index}" aria-label="${topic.title}">
      ${renderPicture(topic)}${renderByline(topic, topic.title)}</a></ytm-rich-item-renderer>`,
  )}
  <ytm-reel-shelf-renderer>${renderHeading('Shorts')}<div class="tiles">${renderTopics(
    (topic, index) =>
      `<ytm-shorts-lockup-view-model><a href="/shorts/${index}">${renderPicture(topic, '9/16')}</a></ytm-shorts-lockup-view-model>`,
  )}</div></ytm-reel-shelf-renderer>
</ytm-rich-grid-renderer>`;

const TABS = `<nav>
  <ytm-pivot-bar-item-renderer><div class="pivot-w2w">${renderTab('/', 'home', 'Home')}</div></ytm-pivot-bar-item-renderer>
  <ytm-pivot-bar-item-renderer><div class="pivot-shorts">${renderTab('/shorts/0', 'clip', 'Shorts')}</div></ytm-pivot-bar-item-renderer>
  <ytm-pivot-bar-item-renderer><div class="pivot-subs">${renderTab('/feed/subscriptions', 'list', 'Subscriptions')}</div></ytm-pivot-bar-item-renderer>
</nav>`;

function renderWatchPage(videoId: string | null): string {
  const topic = TOPICS[Number(videoId)] ?? TOPICS[0];
  const sectionId = videoId === REDESIGNED_VIDEO_ID ? 'more-videos' : 'related-items';
  return `<div id="movie_player">${renderPicture(topic)}</div><h2>${topic.title}</h2>
    ${renderByline(topic, 'Subscribed')}
    <div class="row"><like-button-view-model class="pill">${renderIcon('heart')}
      <span class="ytSpecButtonShapeNextButtonTextContent">2.4K</span></like-button-view-model>
      <span class="pill">${renderIcon('share')}Share</span></div>
    <comments-entry-point-teaser-view-model class="card"><b>Comments</b>
      <small>Saving this one for the weekend.</small></comments-entry-point-teaser-view-model>
    <ytm-item-section-renderer section-identifier="${sectionId}">
      ${renderHeading('Up next')}${renderTopics(renderVideoRow)}</ytm-item-section-renderer>`;
}

function renderContent({ pathname, searchParams }: URL): string {
  if (pathname === '/watch') {
    return renderWatchPage(searchParams.get('v'));
  }
  if (pathname.startsWith('/shorts/')) {
    return `<shorts-carousel class="pager">${renderTopics(topic => renderPicture(topic, '9/16'))}</shorts-carousel>`;
  }
  return pathname === '/' ? `<div tab-identifier="FEwhat_to_watch">${GRID}</div>` : GRID;
}

// As on the website, a video page has no tab bar.
export const renderYouTube: SampleSite = url =>
  `${renderHeader('Videos')}<main>${renderContent(url)}</main>${url.pathname === '/watch' ? '' : TABS}`;

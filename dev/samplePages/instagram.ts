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
  type Topic,
} from './parts';

const renderPost = (topic: Topic, index: number) => `<article>
  ${renderByline(topic, '2 hours ago')}<a href="/p/${index}/">${renderPicture(topic, '1')}</a>
  <section class="row">${renderIcon('heart')}<span role="button">128</span>
    <a class="pill" href="/p/${index}/comments/">${renderIcon('message')}12 comments</a></section>
  <p>${topic.title}</p></article>`;

const STORIES = `<div class="row stories" data-pagelet="story_tray">${renderTopics(
  topic => `<div>${renderPicture(topic, '1')}<small>${topic.author}</small></div>`,
)}</div>`;

const TABS = `<nav>${renderTab('/', 'home', 'Home')}${renderTab('/explore/', 'search', 'Explore')}
  ${renderTab('/reels/', 'clip', 'Reels')}${renderTab('/direct/inbox/', 'message', 'Inbox')}</nav>`;

function renderContent({ pathname }: URL): string {
  if (pathname.startsWith('/direct/')) {
    return renderMessages('/p/0/');
  }
  if (pathname.endsWith('/comments/')) {
    return `<ul>${renderHeading('Comments')}${renderTopics(topic => renderByline(topic, 'What a view.'))}</ul>`;
  }
  if (pathname.startsWith('/p/')) {
    const index = Number(pathname.split('/')[2]);
    return renderPost(TOPICS[index] ?? TOPICS[0], index);
  }
  if (pathname === '/explore/') {
    return `<input class="card" placeholder="Search" aria-label="Search"><div class="tiles">${renderTopics(
      (topic, index) => `<a href="/p/${index}/">${renderPicture(topic, '1')}</a>`,
    )}</div>`;
  }
  if (pathname === '/reels/') {
    return `<div class="pager">${renderTopics(topic => `<div data-virtualized>${renderPicture(topic, '9/16')}</div>`)}</div>`;
  }
  return `${STORIES}${renderTopics(renderPost)}`;
}

export const renderInstagram: SampleSite = url =>
  `${renderHeader('Photos')}<main>${renderContent(url)}</main>${TABS}`;

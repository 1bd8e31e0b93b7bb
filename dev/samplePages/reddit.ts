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

const POST_PATH = '/r/outdoors/comments/1/sample/';

// As on the website, the vote count is in a shadow root.
const renderPost = (topic: Topic) => `<shreddit-post class="divided">
  <template shadowrootmode="open"><slot></slot>
    <div data-post-click-location="vote" style="padding:12px 16px">▲ <faceplate-number>412</faceplate-number> ▼</div>
  </template>
  ${renderByline(topic, 'r/outdoors')}<a href="${POST_PATH}"><h2>${topic.title}</h2>${renderPicture(topic)}</a>
</shreddit-post>`;

const POST_PAGE = `${renderPost(TOPICS[0])}
  <shreddit-comment-tree>${renderHeading('Comments')}${renderTopics(
    topic => `<shreddit-comment>${renderByline(topic, 'Worth the early start.')}</shreddit-comment>`,
  )}</shreddit-comment-tree>
  <div id="mosaic-pdp-feed" class="card row">${renderIcon('list')}More posts you may like</div>`;

const TABS = `<nav>${renderTab('/', 'home', 'Home')}${renderTab('/r/outdoors/', 'list', 'Community')}
  ${renderTab('/chat', 'message', 'Chat')}</nav>`;

function renderContent({ pathname }: URL): string {
  if (pathname === '/chat') {
    return renderMessages(POST_PATH);
  }
  return pathname === POST_PATH ? POST_PAGE : `<shreddit-feed>${renderTopics(renderPost)}</shreddit-feed>`;
}

export const renderReddit: SampleSite = url =>
  `${renderHeader('Forums')}<main>${renderContent(url)}</main>${TABS}`;

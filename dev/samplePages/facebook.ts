import {
  renderByline,
  renderHeader,
  renderIcon,
  renderMessages,
  renderPicture,
  renderTab,
  renderTopics,
  type SampleSite,
} from './parts';

const TABS = `<div role="tablist" class="divided">
  <div role="tab">${renderTab('/', 'home', 'Home')}</div>
  <div role="tab">${renderTab('/groups/1', 'list', 'Groups')}</div>
  <div role="tab">${renderTab('/messages/', 'message', 'Chats')}</div>
  <div role="tab"><a class="tab" href="/reels/" data-hidden-ref-key="reels.jewel.hidden">${renderIcon('clip')}Reels</a></div>
</div>`;

const POSTS = renderTopics(
  (topic, index) =>
    `<div data-tracking-duration-id="${index}" class="divided">${renderByline(topic, topic.title)}${renderPicture(topic)}</div>`,
);

const PAGES: Record<string, string> = {
  '/messages/': renderMessages('/groups/1'),
  '/reels/': `<div class="vscroller-snap pager">${renderTopics(topic => renderPicture(topic, '9/16'))}</div>`,
};

export const renderFacebook: SampleSite = ({ pathname }) =>
  `${renderHeader('Friends')}<main data-type="vscroller">${TABS}${PAGES[pathname] ?? POSTS}</main>`;

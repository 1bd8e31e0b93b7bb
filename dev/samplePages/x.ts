import {
  renderByline,
  renderHeader,
  renderIcon,
  renderMessages,
  renderTab,
  renderTopics,
  type SampleSite,
  type Topic,
} from './parts';

const renderRow = (topic: Topic, index: number) => `<div data-testid="cellInnerDiv" class="divided">
  <article data-testid="tweet" tabindex="${index === 0 ? -1 : 0}">${renderByline(topic, '3 hours ago')}
    <a href="/sample/status/1"><p>${topic.title}</p></a>
    <div class="row" role="group"><span class="pill" data-testid="like">${renderIcon('heart')}
      <span data-testid="app-text-transition-container">86</span></span></div>
  </article></div>`;

const ROWS = `<div data-testid="primaryColumn"><section><div>${renderTopics(renderRow)}
  <div data-testid="cellInnerDiv"><a class="card" href="/i/connect_people">Who to follow</a></div></div></section></div>`;

const TABS = `<nav>${renderTab('/home', 'home', 'Home')}${renderTab('/search?q=walks', 'search', 'Search')}
  ${renderTab('/i/chat', 'message', 'Chat')}</nav>`;

export const renderX: SampleSite = ({ pathname }) =>
  `${renderHeader('Posts')}<main>${pathname === '/i/chat' ? renderMessages('/sample/status/1') : ROWS}</main>${TABS}`;

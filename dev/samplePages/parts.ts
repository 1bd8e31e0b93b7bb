/** A page's body, in the markup that the platform's filter packs expect. */
export type SampleSite = (url: URL) => string;

const ICON_PATHS = {
  home: 'M4 11l8-7 8 7v9h-5v-6H9v6H4z',
  search: 'M17 17l4 4M11 4a7 7 0 100 14 7 7 0 000-14z',
  clip: 'M7 3h10a2 2 0 012 2v14a2 2 0 01-2 2H7a2 2 0 01-2-2V5a2 2 0 012-2zM10 9l5 3-5 3z',
  list: 'M4 6h16M4 12h16M4 18h10',
  message: 'M4 5h16v11H10l-5 4v-4H4z',
  heart: 'M12 20l-7-7a4.5 4.5 0 017-6 4.5 4.5 0 017 6z',
  share: 'M12 15V4M8 8l4-4 4 4M5 13v7h14v-7',
};

export const TOPICS = [
  { author: 'Hill Walks', title: 'A quiet ridge walk at sunrise', hue: 20 },
  { author: 'Slow Kitchen', title: 'One loaf, four ingredients', hue: 330 },
  { author: 'Coast Notes', title: 'Reading the tide tables', hue: 195 },
  { author: 'Night Sky Club', title: 'Finding Orion in January', hue: 250 },
] as const;

export type Topic = (typeof TOPICS)[number];

export function renderTopics(render: (topic: Topic, index: number) => string): string {
  return TOPICS.map(render).join('');
}

export function renderIcon(name: keyof typeof ICON_PATHS): string {
  return `<svg class="icon" viewBox="0 0 24 24"><path d="${ICON_PATHS[name]}"/></svg>`;
}

export function renderPicture({ hue }: Topic, aspectRatio = '16/9'): string {
  const hills = ['M0 58L30 36L55 54L95 26L160 60', 'M0 70Q40 44 80 64T160 56', 'M0 78Q50 66 90 78T160 72'];
  return `<svg class="picture" viewBox="0 0 160 90" preserveAspectRatio="xMidYMid slice"
      style="aspect-ratio:${aspectRatio};background:linear-gradient(hsl(228 42% 40%),hsl(${hue} 80% 76%) 70%)">
    <circle cx="68" cy="32" r="10" fill="hsl(${hue + 20} 100% 93%)"/>
    ${hills.map((path, index) => `<path d="${path}V90H0z" fill="hsl(${hue - 20} 28% ${44 - 13 * index}%)"/>`).join('')}
  </svg>`;
}

export function renderByline({ author, hue }: Topic, detail: string): string {
  return `<div class="row"><span class="avatar" style="background:hsl(${hue} 40% 38%)">${author[0]}</span>
    <div><b>${author}</b><small>${detail}</small></div></div>`;
}

export function renderHeader(title: string): string {
  return `<header class="row"><b>${title}</b><small class="tag">Sample page</small></header>`;
}

export function renderTab(href: string, icon: keyof typeof ICON_PATHS, label: string): string {
  return `<a class="tab" href="${href}">${renderIcon(icon)}${label}</a>`;
}

export function renderHeading(text: string): string {
  return `<h3>${text}</h3>`;
}

/** A conversation list whose links cover each outcome of the link policy. */
export function renderMessages(postUrl: string): string {
  const links = [
    [postUrl, 'Have a look at this post'],
    ['https://m.youtube.com/watch?v=0', 'The video from Saturday'],
    ['https://example.org/tides', 'Tide times for the weekend'],
    ['https://apps.apple.com/app/id0', 'Get the app'],
  ] as const;
  const rows = links.map(
    ([href, text], index) => `<a href="${href}">${renderByline(TOPICS[index] ?? TOPICS[0], text)}</a>`,
  );
  return `<div>${renderHeading('Messages')}${rows.join('')}</div>`;
}

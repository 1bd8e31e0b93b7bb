import type { AppRoute } from '../types/routes';

/**
 * The screen for a link such as `quietline://editor?designId=…`, or null for any other link.
 * `launch/<entryId>` links are among those, because the scene delegate has already handled them.
 */
export function parseDeepLink(link: string): AppRoute | null {
  const [, destination, query] = /^[^:]+:\/\/([^/?#]*)\/?(?:\?([^#]*))?$/.exec(link) ?? [];
  switch (destination?.toLowerCase()) {
    case 'editor':
      return {
        name: 'LauncherEditor',
        params: { designId: new URLSearchParams(query).get('designId') ?? undefined },
      };
    case 'focus':
      return { name: 'Focus' };
    case 'borrow':
      return { name: 'Borrow' };
    default:
      return null;
  }
}

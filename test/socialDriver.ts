import { screen } from '@testing-library/react-native';
import type { FilterKey } from '../src/types/filters';
import type { NavigationCause } from '../src/types/social';
import type { FakePage } from './fakes/FakeSiteView';
import { applyChange, press, renderApp } from './renderApp';

// An open sheet hides the page from accessibility queries.
const QUERY_OPTIONS = { includeHiddenElements: true };

export async function renderHub(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await press('Social', 'tab');
  return services;
}

/** The page of the topmost browser, or undefined while none is shown. */
export function queryPage(): FakePage | undefined {
  return screen.queryAllByTestId('site-view', QUERY_OPTIONS).at(-1)?.props.page;
}

export function getPage(): FakePage {
  return screen.getAllByTestId('site-view', QUERY_OPTIONS).at(-1)?.props.page;
}

export function followLink(url: string, cause: NavigationCause = 'tap') {
  return applyChange(() => getPage().navigate(url, cause));
}

export function reportHealth(
  filterKey: FilterKey,
  isWorking: boolean,
  senderUrl = getPage().urls.at(-1) ?? '',
) {
  const data = JSON.stringify({ type: 'filterHealth', filterKey, isWorking });
  return applyChange(() => getPage().getProps().onMessage({ senderUrl, data }));
}

export function getTileStatus(name: string): string {
  return screen.getByRole('button', { name: `${name} website` }).props.accessibilityHint;
}

import { screen } from '@testing-library/react-native';
import { applyChange, press, restartApp } from '../../../test/renderApp';
import { getPage, getTileStatus, queryPage, renderHub, reportHealth } from '../../../test/socialDriver';
import { buildPageScript } from '../../domain/social/buildPageScript';
import { SAVE_ERROR_MESSAGE } from '../../store/defineCommand';

const getSwitch = (name: string) => screen.getByRole('switch', { name });

test('feeds, short videos and recommendations start on wherever they are offered', async () => {
  await renderHub();

  expect(['Instagram', 'YouTube', 'X', 'Reddit', 'TikTok', 'Facebook'].map(getTileStatus)).toEqual(
    [3, 3, 2, 2, 2, 2].map(filterCount => `${filterCount} filters on`),
  );
});

test('a sheet offers only its platform’s filters, and states the website’s limits', async () => {
  await renderHub();

  await press('Facebook filters');

  expect(screen.getAllByRole('switch').map(toggle => toggle.props.accessibilityLabel)).toEqual([
    'Home feed',
    'Reels',
    'Pause before opening',
  ]);
  expect(screen.getByText(/refuses chats.*no notifications/)).toBeOnTheScreen();
});

test('Acceptance check 10: the website opens with the comments filter that was turned on', async () => {
  await renderHub();
  await press('YouTube filters');
  await press('Comments', 'switch');

  await press('Open YouTube');

  expect(getPage().urls).toEqual(['https://m.youtube.com/']);
  expect(getPage().scripts).toEqual([
    buildPageScript('youtube', ['feed', 'shortVideo', 'recommendations', 'comments']),
  ]);
});

test('filters and the pause survive a restart', async () => {
  const services = await renderHub();
  await press('YouTube filters');
  await press('Shorts', 'switch');
  await press('Pause before opening', 'switch');

  await restartApp(services);
  await press('Social', 'tab');

  expect(getTileStatus('YouTube')).toBe('2 filters on · pause');
  expect(getTileStatus('Instagram')).toBe('3 filters on');
});

test('a failed write leaves the switch as it was and says so', async () => {
  const services = await renderHub();
  await press('YouTube filters');
  services.sqlFile.failStatements(/social_settings/);

  await press('Comments', 'switch');

  expect(getSwitch('Comments')).not.toBeChecked();
  expect(screen.getByText(SAVE_ERROR_MESSAGE, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a shortcut opens the messages, on the platforms that have them', async () => {
  await renderHub();
  expect(screen.queryByRole('button', { name: 'YouTube messages' })).toBeNull();

  await press('Instagram messages');

  expect(getPage().urls).toEqual(['https://www.instagram.com/direct/inbox/']);
});

test('the hub shows "No connection" only while offline', async () => {
  const services = await renderHub();

  await applyChange(() => services.network.setIsConnected(false));
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  await applyChange(() => services.network.setIsConnected(true));
  expect(screen.queryByText('No connection')).toBeNull();
});

describe('filter health', () => {
  const WARNING = 'May not work right now';

  beforeEach(async () => {
    await renderHub();
    await press('YouTube website');
    await press('Filters');
  });

  test('the warning appears with a failure report and clears with a match', async () => {
    await reportHealth('recommendations', false);
    expect(screen.getByText(WARNING)).toBeOnTheScreen();

    await reportHealth('recommendations', true);
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('a report from another host is ignored', async () => {
    await reportHealth('recommendations', false, 'https://m.youtube.com.example.org/');

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('a filter that is off has no warning', async () => {
    await reportHealth('recommendations', false);

    await press('Recommendations', 'switch');

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  test('the tile keeps the warning after the browser closes', async () => {
    await reportHealth('feed', false);
    await press('Done');

    await press('Close');

    expect(getTileStatus('YouTube')).toBe('1 filter may not work');
  });

  test('Report opens the feedback form with the platform and the filter', async () => {
    await reportHealth('shortVideo', false);

    await press('Report');

    expect(screen.getByDisplayValue(/(?=.*Shorts)(?=.*YouTube)/)).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  test('removes only that platform’s website data, after a confirmation', async () => {
    const services = await renderHub();
    await press('X filters');
    await press('Sign out');
    expect(services.calls.removedDomains).toEqual([]);

    await press('Sign out of X');

    expect(services.calls.removedDomains).toEqual(['x.com', 'twitter.com']);
    expect(screen.getByText('Signed out of X.')).toBeOnTheScreen();
  });

  test('closes an open page', async () => {
    const services = await renderHub();
    await press('Reddit website');
    await press('Filters');
    await press('Sign out');

    await press('Sign out of Reddit');

    expect(queryPage()).toBeUndefined();
    expect(services.calls.removedDomains).toEqual(['reddit.com']);
  });

  test('reports a rejected native call', async () => {
    const services = await renderHub();
    services.websiteData.removeForDomains = () => Promise.reject(new Error('removal failed'));
    await press('X filters');
    await press('Sign out');

    await press('Sign out of X');

    expect(screen.getByText('Signing out didn’t work. Please try again.')).toBeOnTheScreen();
  });
});

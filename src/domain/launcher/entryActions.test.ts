import type { LauncherEntry } from '../../types/launcher';
import { createEntry } from './entries';
import { getActionAfterPause, getTapAction, opensThroughShortcuts } from './entryActions';

function createTestEntry(target: string, overrides: Partial<LauncherEntry> = {}) {
  return {
    ...createEntry({ label: 'App', targetType: 'catalogApp', target, needsSetup: false }, 'id', 0),
    ...overrides,
  };
}

describe('getTapAction', () => {
  test('opens a catalogue app by its URL', () => {
    expect(getTapAction(createTestEntry('maps'), {})).toEqual({
      type: 'openUrl',
      url: 'maps://',
      universalLinksOnly: false,
    });
  });

  test('does not let a catalogue app fall back to its website', () => {
    expect(getTapAction(createTestEntry('wise'), {})).toMatchObject({ universalLinksOnly: true });
  });

  test('lets a custom web address open in the browser', () => {
    const entry = createTestEntry('https://example.com', { targetType: 'customScheme' });

    expect(getTapAction(entry, {})).toMatchObject({ url: 'https://example.com', universalLinksOnly: false });
  });

  test('percent-encodes a shortcut name', () => {
    const entry = createTestEntry('Tea & café?', { targetType: 'shortcut' });

    expect(getTapAction(entry, {})).toMatchObject({
      url: 'shortcuts://run-shortcut?name=Tea%20%26%20caf%C3%A9%3F',
    });
  });

  test.each([
    ['quietline', {}, {}, 'Tabs'],
    ['quietline-focus', {}, {}, 'Focus'],
    ['quietline-borrow', {}, {}, 'Borrow'],
    ['maps', { needsSetup: true, launchDelaySeconds: 5 }, {}, 'ConnectionGuide'],
    ['maps', { launchDelaySeconds: 5 }, {}, 'EntryPause'],
    ['reddit', { launchDelaySeconds: 5 }, { reddit: null }, 'FirstOpenChoice'],
    ['reddit', { needsSetup: true }, { reddit: 'inApp' }, 'Browser'],
  ] as const)('routes %s with %j and open modes %j to %s', (target, overrides, openModes, name) => {
    expect(getTapAction(createTestEntry(target, overrides), openModes)).toMatchObject({ route: { name } });
  });

  test.each([{}, { reddit: 'native' }] as const)('opens the native app with open modes %j', openModes => {
    expect(getTapAction(createTestEntry('reddit'), openModes)).toMatchObject({ url: 'reddit://' });
  });
});

test('skips the pause of a filtered website after the pause of its entry', () => {
  const action = getActionAfterPause(createTestEntry('reddit', { launchDelaySeconds: 5 }), {
    reddit: 'inApp',
  });

  expect(action).toMatchObject({ route: { params: { hasPaused: true } } });
});

test.each([
  ['camera', true],
  ['shortcuts', false],
  ['maps', false],
])('knows whether %s opens through Shortcuts', (target, expected) => {
  expect(opensThroughShortcuts(getTapAction(createTestEntry(target), {}))).toBe(expected);
});

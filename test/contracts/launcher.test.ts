import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildLauncherFile } from '../../src/domain/launcher/buildLauncherFile';
import { parseDeepLink } from '../../src/navigation/parseDeepLink';
import type { Design, LauncherEntry } from '../../src/types/launcher';
import links from './launcherLinks.json';

// The Swift tests in Tests/QuietlineCoreTests/Launcher read the same JSON files.
// After changing the format or the layout, rewrite launcher.json by running this file with UPDATE_CONTRACTS=1.
const LAUNCHER_FILE_PATH = path.join(__dirname, 'launcher.json');

const ENTRY_OVERRIDES: (Partial<LauncherEntry> & Pick<LauncherEntry, 'id' | 'label'>)[] = [
  { id: 'maps', label: 'Maps' },
  { id: 'phone', label: 'Phone' },
  { id: 'messages', label: 'Messages' },
  { id: 'link', label: 'Café ☕️', targetType: 'customScheme', target: 'https://example.com/menu?table=4' },
  { id: 'shortcut', label: 'Lights', targetType: 'shortcut', target: 'Lights & café 100%' },
  { id: 'focus', label: 'Focus', target: 'quietline-focus' },
  { id: 'paused', label: 'Music', target: 'music', launchDelaySeconds: 10 },
  { id: 'calendar', label: 'Calendar', needsSetup: true },
  { id: 'youtube', label: 'YouTube' },
];

const ENTRIES = ENTRY_OVERRIDES.map((overrides, position): LauncherEntry => ({
  targetType: 'catalogApp',
  target: overrides.id,
  position,
  needsSetup: false,
  launchDelaySeconds: 0,
  createdAt: 0,
  ...overrides,
}));

const NIGHT: Design = {
  id: 'night',
  name: 'Night',
  fontName: 'system',
  fontSize: 24,
  spacing: 8,
  alignment: 'center',
  textColor: '#ffffff',
  backgroundColor: '#000000',
  showsDate: false,
  entryIds: ['focus', 'maps'],
  updatedAt: 0,
};

const PAPER: Design = {
  ...NIGHT,
  id: 'paper',
  name: 'Paper',
  fontName: 'newsreader',
  alignment: 'left',
  textColor: '#3a2e1f',
  backgroundColor: '#f3ebdd',
  showsDate: true,
  entryIds: ENTRIES.map(entry => entry.id),
};

const EMPTY: Design = {
  ...NIGHT,
  id: 'empty',
  name: 'Empty',
  fontName: 'serif',
  alignment: 'right',
  entryIds: [],
};

test('builds the launcher.json that Swift decodes', () => {
  const file = buildLauncherFile({ entries: ENTRIES, designs: [NIGHT, PAPER, EMPTY] }, { youtube: 'inApp' });

  if (process.env.UPDATE_CONTRACTS) {
    writeFileSync(LAUNCHER_FILE_PATH, `${JSON.stringify(file, null, 2)}\n`);
  }
  expect(file).toEqual(JSON.parse(readFileSync(LAUNCHER_FILE_PATH, 'utf8')));
});

test.each(links.filter(link => link.entryId !== null))('leaves $url to the scene delegate', ({ url }) => {
  expect(parseDeepLink(url)).toBeNull();
});

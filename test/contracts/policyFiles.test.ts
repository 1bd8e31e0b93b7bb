import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MONTHLY_PRODUCT, YEARLY_PRODUCT } from '../../dev/FakePlanService';
import { COLORS } from '../../src/constants/theme';
import { getRequiredWindows } from '../../src/domain/rules/getRequiredWindows';
import { encodePolicyFile } from '../../src/services/ios/encodePolicyFile';
import { UNAUTHORIZED_ERROR_CODE } from '../../src/services/ScreenTimeService';
import { createFakeClock } from '../fakes/FakeClock';
import { createFakeScreenTimeService } from '../fakes/FakeScreenTimeService';
import { createMemoryStorage } from '../fakes/FakeStorage';
import {
  createBlockSelection,
  createPolicy,
  createPolicyBlock,
  createPolicyLimit,
} from '../fakes/screenTime/policyFactories';
import grantFile from './grant.json';
import monitorFile from './monitor.json';
import policyFile from './policy.json';
import windows from './windows.json';

// The Swift tests in Tests/QuietlineCoreTests/Protection read the same JSON files.
const parseTime = (time: string) => Date.parse(`2027-01-11T${time}Z`);
const readSource = (relativePath: string) =>
  readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');

const POLICY = createPolicy({
  alwaysAvailableTokens: ['app:Maps'],
  blocks: [createPolicyBlock()],
  limits: [createPolicyLimit()],
  focus: {
    endsAt: parseTime('10:25'),
    selection: createBlockSelection({ categoryTokens: ['category:Social'] }),
  },
});

test('encodes the policy as policy.json', () => {
  expect(encodePolicyFile(POLICY)).toEqual(policyFile);
});

test('stores a token that several rules share once', () => {
  const policy = createPolicy({ blocks: [createPolicyBlock(), createPolicyBlock()] });

  expect(encodePolicyFile(policy).tokens).toEqual(['app:Instagram']);
});

test('requires the windows of windows.json', () => {
  expect(getRequiredWindows(POLICY, grantFile, parseTime('10:00'))).toEqual(windows);
});

test('the fake logs the same events as the monitor does in monitor.json', async () => {
  const storage = createMemoryStorage();
  const clock = createFakeClock(storage, { startTime: parseTime('00:05'), timeZone: 'UTC' });
  const screenTime = createFakeScreenTimeService(storage, clock);
  screenTime.approveAuth();
  await screenTime.savePolicy(POLICY);
  await Promise.all(getRequiredWindows(POLICY, null, clock.now()).map(screenTime.schedule));

  screenTime.emitIgnoredThreshold('video');
  clock.setTime(parseTime('12:00'));
  screenTime.emitThreshold('video', 15);
  clock.setTime(parseTime('13:00'));
  screenTime.emitThreshold('video');
  screenTime.emitThreshold('video');

  expect(await screenTime.readEvents()).toEqual(monitorFile.events);
});

test('Swift rejects an unauthorized schedule with the code that TypeScript expects', () => {
  expect(readSource('modules/quietline-native/ios/Errors/ScreenTimeUnauthorizedException.swift')).toContain(
    `"${UNAUTHORIZED_ERROR_CODE}"`,
  );
});

test('the native palette equals the theme', () => {
  const source = readSource('modules/quietline-native/ios/Appearance/Palette.swift');

  const colors = [...source.matchAll(/let (\w+) = UIColor\(rgb: 0x(\w+)\)/g)].map(([, name, rgb]) => [
    name,
    `#${rgb}`,
  ]);

  expect(colors).toHaveLength(source.match(/static let/g)?.length ?? NaN);
  expect(COLORS).toMatchObject(Object.fromEntries(colors));
});

test.each(['ios/Quietline.storekit', 'modules/quietline-native/ios/Core/Plan/PlanProduct.swift'])(
  '%s names both plan products',
  relativePath => {
    const productIds = readSource(relativePath).match(/app\.quietline\.plan\.\w+/g);

    expect(productIds).toEqual([YEARLY_PRODUCT.id, MONTHLY_PRODUCT.id]);
  },
);

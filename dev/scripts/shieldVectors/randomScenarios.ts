import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS, MINUTES_PER_DAY } from '../../../src/constants/time';
import { computeShieldSet } from '../../../src/domain/rules/computeShieldSet';
import { encodePolicyFile } from '../../../src/services/ios/encodePolicyFile';
import type { ActiveGrant, ProtectionPolicy } from '../../../src/types/screenTime';
import { addLocalDays, getInstantAt, getLocalDate } from '../../../src/utils/localTime';
import type { ShieldScenario, ShieldVector } from '../../../test/contracts/shieldScenario';

const SEED = 20270111;
const SCENARIOS_PER_ANCHOR = 10;
const VECTORS_PER_SCENARIO = 16;
const APP_TOKENS = ['a1', 'a10', 'a2', 'B3', 'a+', 'a/'];
const CATEGORY_TOKENS = ['c1', 'c2', 'C3'];
const TRAVEL_TIME_ZONES = ['Pacific/Kiritimati', 'Pacific/Honolulu', 'Asia/Kathmandu', 'UTC'];

/** Daylight-saving changes of an hour, of half an hour and at midnight; a weekend; New Year. */
const ANCHORS = [
  ['2027-03-28T01:00Z', 'Europe/London'],
  ['2027-10-31T01:00Z', 'Europe/London'],
  ['2027-03-14T07:00Z', 'America/New_York'],
  ['2027-11-07T06:00Z', 'America/New_York'],
  ['2027-10-02T15:30Z', 'Australia/Lord_Howe'],
  ['2027-09-05T04:00Z', 'America/Santiago'],
  ['2027-01-16T18:30Z', 'Asia/Kolkata'],
  ['2027-12-31T11:00Z', 'Pacific/Auckland'],
] as const;

const minuteOfDay = fc.oneof(fc.nat(MINUTES_PER_DAY - 1), fc.constantFrom(0, 60, 90, 150, 1439));
const tokenLists = {
  applicationTokens: fc.shuffledSubarray(APP_TOKENS, { maxLength: 3 }),
  categoryTokens: fc.shuffledSubarray(CATEGORY_TOKENS, { maxLength: 1 }),
};
const blockSelection = fc.record({
  ...tokenLists,
  blocksEverythingElse: fc.nat(5).map(value => value === 0),
});
const limitId = fc.constantFrom('l1', 'l2');
const selectionRevision = fc.constantFrom(1, 1, 1, 2);
const minutes = fc.constantFrom(15, 30, 30, 31);

function createInputArbitrary(anchor: number, timeZone: string) {
  const instant = fc.integer({ min: anchor - 18 * HOUR_MS, max: anchor + 18 * HOUR_MS });
  const localDate = fc
    .integer({ min: -1, max: 0 })
    .map(offset => addLocalDays(getLocalDate(anchor, timeZone), offset));
  const block = fc.record({
    id: fc.constant('b'),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 2 }),
    startMinute: minuteOfDay,
    endMinute: minuteOfDay,
    selection: blockSelection,
  });
  const limit = fc.record({
    id: limitId,
    minutes,
    selectionRevision,
    selection: fc.record(tokenLists),
    dismissedDate: fc.option(localDate, { freq: 2 }),
  });
  return fc.record({
    policy: fc.record({
      version: fc.constant(1 as const),
      enforcementEndsAt: fc.option(instant, { freq: 2, nil: anchor + 30 * DAY_MS }),
      alwaysAvailableTokens: fc.shuffledSubarray(APP_TOKENS, { maxLength: 2 }),
      blocks: fc.array(block, { minLength: 1, maxLength: 3 }),
      limits: fc.uniqueArray(limit, { maxLength: 2, selector: ({ id }) => id }),
      focus: fc.option(fc.record({ endsAt: instant, selection: blockSelection }), { freq: 2 }),
    }),
    grant: fc.option(fc.record({ appToken: fc.constantFrom(...APP_TOKENS), endsAt: instant })),
    thresholds: fc.array(fc.record({ limitId, selectionRevision, localDate, thresholdMinutes: minutes }), {
      minLength: 1,
      maxLength: 4,
    }),
    samples: fc.array(
      fc.record({
        boundaryIndex: fc.nat(),
        offsetMs: fc.constantFrom(-HOUR_MS, -MINUTE_MS, -1, -1, 0, 0, MINUTE_MS, HOUR_MS),
        sampleTimeZone: fc.oneof(
          { weight: 4, arbitrary: fc.constant(timeZone) },
          fc.constantFrom(...TRAVEL_TIME_ZONES),
        ),
      }),
      { minLength: VECTORS_PER_SCENARIO, maxLength: VECTORS_PER_SCENARIO },
    ),
  });
}

/** The instants near `anchor` at which the shields can change. */
function getBoundaries(
  policy: ProtectionPolicy,
  grant: ActiveGrant | null,
  anchor: number,
  timeZone: string,
): number[] {
  const dates = [-1, 0].map(offset => addLocalDays(getLocalDate(anchor, timeZone), offset));
  const boundaryMinutes = [0, ...policy.blocks.flatMap(block => [block.startMinute, block.endMinute])];
  return [
    ...dates.flatMap(date => boundaryMinutes.map(minute => getInstantAt(date, minute, timeZone))),
    ...[anchor, policy.enforcementEndsAt, policy.focus?.endsAt, grant?.endsAt].flatMap(value => value ?? []),
  ];
}

/** The expected values come from the TypeScript implementation, so these vectors hold Swift equal to it. */
export function createRandomScenarios(): ShieldScenario[] {
  return ANCHORS.flatMap(([isoTime, timeZone], anchorIndex) => {
    const anchor = Date.parse(isoTime);
    const inputs = fc.sample(createInputArbitrary(anchor, timeZone), {
      seed: SEED + anchorIndex,
      numRuns: SCENARIOS_PER_ANCHOR,
      unbiased: true,
    });
    return inputs.map(({ policy, grant, thresholds, samples }, index) => ({
      name: `random ${index} near ${isoTime} in ${timeZone}`,
      policy: encodePolicyFile(policy),
      grant: grant && { version: 1 as const, ...grant },
      thresholds,
      vectors: samples.map(({ boundaryIndex, offsetMs, sampleTimeZone }): ShieldVector => {
        const boundaries = getBoundaries(policy, grant, anchor, sampleTimeZone);
        const now = (boundaries[boundaryIndex % boundaries.length] ?? anchor) + offsetMs;
        const { applicationTokens, categoryTokens, shieldsAllCategories, exceptionTokens } = computeShieldSet(
          policy,
          grant,
          thresholds,
          now,
          sampleTimeZone,
        );
        return [
          now,
          sampleTimeZone,
          applicationTokens,
          categoryTokens,
          shieldsAllCategories,
          exceptionTokens,
        ];
      }),
    }));
  });
}

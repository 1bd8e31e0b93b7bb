import { encodePolicyFile } from '../../../src/services/ios/encodePolicyFile';
import type {
  ActiveGrant,
  ProtectionPolicy,
  ReachedThreshold,
  ShieldSet,
} from '../../../src/types/screenTime';
import type { ShieldScenario, ShieldVector } from '../../../test/contracts/shieldScenario';
import {
  createBlockSelection,
  createPolicy,
  createPolicyBlock,
  createPolicyLimit,
} from '../../../test/fakes/screenTime/policyFactories';

// The expected values in this file are stated, not computed. 2027-01-11 is a Monday.
type Expectation = [isoTime: string, expected: Partial<ShieldSet>, timeZone?: string];
type ScenarioInput = Partial<ProtectionPolicy> & { grant?: ActiveGrant; thresholds?: ReachedThreshold[] };

const LONDON = 'Europe/London';
const NONE = {};
const INSTAGRAM = { applicationTokens: ['app:Instagram'] };
const YOUTUBE = { applicationTokens: ['app:YouTube'] };
const BOTH_APPS = { applicationTokens: ['app:Instagram', 'app:YouTube'] };
const SOCIAL = { categoryTokens: ['category:Social'] };
const GRANT = { appToken: 'app:Instagram', endsAt: Date.parse('2027-01-11T23:02Z') };
const THRESHOLD = { limitId: 'video', selectionRevision: 1, localDate: '2027-01-11', thresholdMinutes: 30 };
const FOCUS = { endsAt: Date.parse('2027-01-12T00:30Z'), selection: createBlockSelection(YOUTUBE) };
const NIGHT = { blocks: [createPolicyBlock()] };
const LIMITED = { limits: [createPolicyLimit()], thresholds: [THRESHOLD] };

function defineScenario(name: string, input: ScenarioInput, ...expectations: Expectation[]): ShieldScenario {
  const { grant, thresholds = [], ...policy } = input;
  const vectors = expectations.map(([isoTime, expected, timeZone = 'UTC']): ShieldVector => {
    const {
      applicationTokens = [],
      categoryTokens = [],
      shieldsAllCategories = false,
      exceptionTokens = [],
    } = expected;
    return [
      Date.parse(isoTime),
      timeZone,
      applicationTokens,
      categoryTokens,
      shieldsAllCategories,
      exceptionTokens,
    ];
  });
  return {
    name,
    policy: encodePolicyFile(createPolicy(policy)),
    grant: grant ? { version: 1, ...grant } : null,
    thresholds,
    vectors,
  };
}

const BLOCK_SCENARIOS = [
  defineScenario(
    'a block from Saturday 22:00 runs into Sunday only',
    { blocks: [createPolicyBlock({ days: [6] })] },
    ['2027-01-16T05:00Z', NONE],
    ['2027-01-16T21:59:59.999Z', NONE],
    ['2027-01-16T22:00Z', INSTAGRAM],
    ['2027-01-17T00:00Z', INSTAGRAM],
    ['2027-01-17T05:59:59.999Z', INSTAGRAM],
    ['2027-01-17T06:00Z', NONE],
    ['2027-01-17T22:00Z', NONE],
  ),
  defineScenario(
    'an end equal to the start means 24 hours',
    { blocks: [createPolicyBlock({ days: [1], startMinute: 540, endMinute: 540 })] },
    ['2027-01-11T08:59Z', NONE],
    ['2027-01-11T09:00Z', INSTAGRAM],
    ['2027-01-12T08:59Z', INSTAGRAM],
    ['2027-01-12T09:00Z', NONE],
  ),
  defineScenario(
    'a block that ends at midnight stops there',
    { blocks: [createPolicyBlock({ endMinute: 0 })] },
    ['2027-01-11T23:59:59.999Z', INSTAGRAM],
    ['2027-01-12T00:00Z', NONE],
  ),
  defineScenario(
    'overlapping blocks merge',
    {
      blocks: [
        createPolicyBlock({ startMinute: 540, endMinute: 660 }),
        createPolicyBlock({ startMinute: 600, endMinute: 720, selection: createBlockSelection(YOUTUBE) }),
      ],
    },
    ['2027-01-11T09:59Z', INSTAGRAM],
    ['2027-01-11T10:00Z', BOTH_APPS],
    ['2027-01-11T11:00Z', YOUTUBE],
    ['2027-01-11T12:00Z', NONE],
  ),
  defineScenario(
    'a block follows the wall clock through both daylight-saving changes',
    NIGHT,
    ['2027-03-28T04:59Z', INSTAGRAM, LONDON],
    ['2027-03-28T05:00Z', NONE, LONDON],
    ['2027-10-31T05:59Z', INSTAGRAM, LONDON],
    ['2027-10-31T06:00Z', NONE, LONDON],
  ),
  defineScenario(
    'a start at 01:30 is skipped in spring and repeated in autumn',
    { blocks: [createPolicyBlock({ startMinute: 90 })] },
    ['2027-03-28T00:59Z', NONE, LONDON],
    ['2027-03-28T01:00Z', INSTAGRAM, LONDON],
    ['2027-10-31T00:30Z', INSTAGRAM, LONDON],
    ['2027-10-31T01:00Z', NONE, LONDON],
    ['2027-10-31T01:30Z', INSTAGRAM, LONDON],
  ),
  defineScenario(
    'a block follows a change of time zone',
    NIGHT,
    ['2027-01-11T23:00Z', INSTAGRAM, LONDON],
    ['2027-01-11T23:00Z', NONE, 'America/New_York'],
    ['2027-01-11T16:14Z', NONE, 'Asia/Kathmandu'],
    ['2027-01-11T16:15Z', INSTAGRAM, 'Asia/Kathmandu'],
  ),
];

const LIMIT_SCENARIOS = [
  defineScenario(
    'a reached limit shields until local midnight',
    LIMITED,
    ['2027-01-11T23:59:59.999Z', YOUTUBE],
    ['2027-01-12T00:00Z', NONE],
    ['2027-01-12T04:59Z', YOUTUBE, 'America/New_York'],
    ['2027-01-11T15:00Z', NONE, 'Asia/Tokyo'],
  ),
  ...(
    [
      ['a raised limit is no longer reached', { minutes: 31 }, NONE],
      ['a lowered limit stays reached', { minutes: 29 }, YOUTUBE],
      ['a threshold of an earlier selection does not count', { selectionRevision: 2 }, NONE],
      ['a threshold of another limit does not count', { id: 'games' }, NONE],
      ['a dismissed breach does not shield', { dismissedDate: '2027-01-11' }, NONE],
      ['a dismissal applies to its own date only', { dismissedDate: '2027-01-10' }, YOUTUBE],
    ] as const
  ).map(([name, changes, expected]) =>
    defineScenario(name, { ...LIMITED, limits: [createPolicyLimit(changes)] }, [
      '2027-01-11T12:00Z',
      expected,
    ]),
  ),
];

const EXCEPTION_SCENARIOS = [
  defineScenario(
    'a grant lifts one app from both the app and the category shields',
    {
      blocks: [createPolicyBlock({ selection: createBlockSelection({ ...BOTH_APPS, ...SOCIAL }) })],
      grant: GRANT,
    },
    ['2027-01-11T23:01:59.999Z', { ...YOUTUBE, ...SOCIAL, exceptionTokens: ['app:Instagram'] }],
    ['2027-01-11T23:02Z', { ...BOTH_APPS, ...SOCIAL }],
  ),
  defineScenario(
    'a grant does not apply more than 16 minutes before its end',
    { ...NIGHT, grant: GRANT },
    ['2027-01-11T22:45:59.999Z', INSTAGRAM],
    ['2027-01-11T22:46Z', NONE],
  ),
  defineScenario('Focus overrides a grant', { ...NIGHT, focus: FOCUS, grant: GRANT }, [
    '2027-01-11T23:01Z',
    BOTH_APPS,
  ]),
  defineScenario(
    'Focus ends at its instant in every time zone',
    { focus: FOCUS },
    ['2027-01-12T00:29:59.999Z', YOUTUBE],
    ['2027-01-12T00:30Z', NONE],
    ['2027-01-12T00:30Z', NONE, 'America/New_York'],
  ),
  defineScenario(
    '"everything else" replaces the categories and spares always-available apps',
    {
      alwaysAvailableTokens: ['app:YouTube'],
      blocks: [createPolicyBlock({ selection: { ...BOTH_APPS, ...SOCIAL, blocksEverythingElse: true } })],
    },
    ['2027-01-11T23:00Z', { ...INSTAGRAM, shieldsAllCategories: true, exceptionTokens: ['app:YouTube'] }],
    ['2027-01-11T12:00Z', NONE],
  ),
  defineScenario(
    'nothing is shielded from enforcementEndsAt',
    { ...NIGHT, ...LIMITED, focus: FOCUS, enforcementEndsAt: Date.parse('2027-01-11T23:00Z') },
    ['2027-01-11T22:59:59.999Z', BOTH_APPS],
    ['2027-01-11T23:00Z', NONE],
  ),
  defineScenario('nothing is shielded without enforcementEndsAt', { ...NIGHT, enforcementEndsAt: null }, [
    '2027-01-11T23:00Z',
    NONE,
  ]),
];

export const WRITTEN_SCENARIOS = [...BLOCK_SCENARIOS, ...LIMIT_SCENARIOS, ...EXCEPTION_SCENARIOS];

// A reference model of the product's rules that steps one minute at a time. It imports nothing from src/,
// and uses other techniques (countdowns, a table of the week's minutes), so that it shares no mistakes.

const MINUTES_PER_DAY = 1440;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
const THURSDAY = 4;

const toEpochMinute = (isoTime: string) => Date.parse(isoTime) / 60_000;

/** UTC offsets in minutes, and the daylight-saving period of 2027. */
export const TIME_ZONES = {
  'Europe/London': { offset: 0, summer: ['2027-03-28T01:00Z', '2027-10-31T01:00Z'].map(toEpochMinute) },
  'America/New_York': { offset: -300, summer: ['2027-03-14T07:00Z', '2027-11-07T06:00Z'].map(toEpochMinute) },
  'Asia/Kolkata': { offset: 330, summer: [] as number[] },
};

export interface ModelScope {
  apps: string[];
  categories: string[];
  blocksEverythingElse: boolean;
  isVoid: boolean;
}

export interface ModelBlock extends ModelScope {
  enabled: boolean;
  windowKey: string;
  weekMinutes: Set<number>;
}

export interface ModelLimit extends ModelScope {
  enabled: boolean;
  minutes: number;
  usageReports: { day: number; minutes: number }[];
  dismissedDay: number | null;
}

export interface Model {
  epochMinute: number;
  timeZone: keyof typeof TIME_ZONES;
  masterEnabled: boolean;
  isAuthorized: boolean;
  /** The plan as the app last learned it. */
  plan: { expiryMinute: number; willRenew: boolean } | null;
  blocks: Record<string, ModelBlock>;
  limits: Record<string, ModelLimit>;
  alwaysAvailable: ModelScope;
  focusScope: ModelScope;
  focus: { remainingMinutes: number; isPaused: boolean; isBlocking: boolean } | null;
  borrowSettings: { dailyCount: number; cooldownMinutes: number };
  grant: { app: string; remainingMinutes: number } | null;
  grantDays: number[];
  minutesSinceGrantEnd: number;
}

export const EMPTY_SCOPE: ModelScope = {
  apps: [],
  categories: [],
  blocksEverythingElse: false,
  isVoid: false,
};

export function createModel(epochMinute: number): Model {
  return {
    epochMinute,
    timeZone: 'Europe/London',
    masterEnabled: true,
    isAuthorized: false,
    plan: null,
    blocks: {},
    limits: {},
    alwaysAvailable: EMPTY_SCOPE,
    focusScope: EMPTY_SCOPE,
    focus: null,
    borrowSettings: { dailyCount: 3, cooldownMinutes: 30 },
    grant: null,
    grantDays: [],
    minutesSinceGrantEnd: Infinity,
  };
}

export function stepMinute(model: Model): Model {
  const { focus, grant } = model;
  const countDown = <Timer extends { remainingMinutes: number }>(timer: Timer | null) =>
    timer && timer.remainingMinutes > 1 ? { ...timer, remainingMinutes: timer.remainingMinutes - 1 } : null;
  return {
    ...model,
    epochMinute: model.epochMinute + 1,
    focus: focus?.isPaused ? focus : countDown(focus),
    grant: countDown(grant),
    minutesSinceGrantEnd: grant ? 0 : model.minutesSinceGrantEnd + 1,
  };
}

/** Walks from each chosen day's start minute until the clock shows the end minute. */
export function listWeekMinutes(days: number[], startMinute: number, endMinute: number): Set<number> {
  const weekMinutes = new Set<number>();
  for (const day of days) {
    let minute = day * MINUTES_PER_DAY + startMinute;
    do {
      weekMinutes.add(minute % MINUTES_PER_WEEK);
      minute += 1;
    } while (minute % MINUTES_PER_DAY !== endMinute);
  }
  return weekMinutes;
}

function getLocalMinute({ epochMinute, timeZone }: Model): number {
  const { offset, summer } = TIME_ZONES[timeZone];
  const isSummer = summer.filter(transition => transition <= epochMinute).length === 1;
  return epochMinute + offset + (isSummer ? 60 : 0);
}

export function getLocalDay(model: Model): number {
  return Math.floor(getLocalMinute(model) / MINUTES_PER_DAY);
}

export function isActive({ masterEnabled, isAuthorized, plan, epochMinute }: Model): boolean {
  const enforcementEnd = plan ? plan.expiryMinute + (plan.willRenew ? MINUTES_PER_WEEK : 0) : 0;
  return masterEnabled && isAuthorized && epochMinute < enforcementEnd;
}

function blocksEverythingElse(model: Model, scope: ModelScope): boolean {
  return scope.blocksEverythingElse && !scope.isVoid && !model.alwaysAvailable.isVoid;
}

export function canFocusBlock(model: Model): boolean {
  const { apps, categories } = model.focusScope;
  return (
    isActive(model) && (apps.length + categories.length > 0 || blocksEverythingElse(model, model.focusScope))
  );
}

export function isFocusBlocking(model: Model): boolean {
  return Boolean(model.focus?.isBlocking && !model.focus.isPaused) && canFocusBlock(model);
}

export function listScopesInForce(model: Model): ModelScope[] {
  // The epoch began on a Thursday.
  const weekMinute = (getLocalMinute(model) + THURSDAY * MINUTES_PER_DAY) % MINUTES_PER_WEEK;
  const today = getLocalDay(model);
  const isReached = (limit: ModelLimit) =>
    limit.dismissedDay !== today &&
    limit.usageReports.some(({ day, minutes }) => day === today && minutes >= limit.minutes);
  const scopes = [
    ...Object.values(model.blocks).filter(block => block.enabled && block.weekMinutes.has(weekMinute)),
    ...Object.values(model.limits).filter(limit => limit.enabled && isReached(limit)),
    ...(isFocusBlocking(model) ? [model.focusScope] : []),
  ];
  return isActive(model) ? scopes : [];
}

export function listShieldedApps(model: Model, categoriesByApp: Record<string, string>): string[] {
  const scopes = listScopesInForce(model);
  return Object.entries(categoriesByApp)
    .filter(([app]) => app !== model.grant?.app && !model.alwaysAvailable.apps.includes(app))
    .filter(([app, category]) =>
      scopes.some(
        scope =>
          scope.apps.includes(app) ||
          scope.categories.includes(category) ||
          blocksEverythingElse(model, scope),
      ),
    )
    .map(([app]) => app);
}

import assert from 'node:assert/strict';
import { MINUTE_MS, MINUTES_PER_DAY } from '../../src/constants/time';
import type { AppThunk } from '../../src/store/types';
import { createFakeServices } from '../fakes/createFakeServices';
import { CATEGORY_TOKENS_BY_APP } from '../fakes/screenTime/fakeTokens';
import { StoreDriver } from '../protection/StoreDriver';
import { createModel, listShieldedApps, stepMinute, TIME_ZONES, type Model } from './model';
import { exceedsIosLimits, revokeOverriddenGrant } from './modelCommands';

export const EXTRA_APPS = Array.from({ length: 60 }, (_, index) => `app:Extra${index}`);
const CHECKED_APPS = { ...CATEGORY_TOKENS_BY_APP, 'app:Extra0': '', 'app:Extra30': '', 'app:Extra59': '' };

export function createStatistics() {
  return {
    minuteCount: 0,
    checkCount: 0,
    shieldedCheckCount: 0,
    grantCheckCount: 0,
    refusalCount: 0,
    maxWindowCount: 0,
    maxTokenCount: 0,
  };
}

export type Statistics = ReturnType<typeof createStatistics>;

/** Drives the real store and the model together, and compares the fake's shields with the model's. */
export class Simulation {
  readonly driver: StoreDriver;
  model: Model;
  /** The plan as the App Store knows it. */
  subscription: Model['plan'] = null;
  isStoreFailing = false;
  private isForeground = false;

  /** `callbackOffsets` is cycled: each item holds one offset in milliseconds per delivery of a callback. */
  constructor(
    startTime: string,
    private readonly callbackOffsets: number[][],
    private readonly statistics: Statistics,
    readonly flushTasks: () => Promise<void>,
  ) {
    this.driver = new StoreDriver(createFakeServices({ startTime }), flushTasks);
    this.model = createModel(Date.parse(startTime) / MINUTE_MS);
    let callbackCount = 0;
    this.services.screenTime.setCallbackFault(
      () => callbackOffsets[callbackCount++ % callbackOffsets.length] ?? [0],
    );
  }

  get services() {
    return this.driver.services;
  }

  checkShields(evaluatedAt = this.services.screenTime.getEvaluationTime()): void {
    const { model, statistics } = this;
    const { screenTime } = this.services;
    const isEarly = evaluatedAt >= (model.epochMinute + 1) * MINUTE_MS;
    assert.ok(evaluatedAt <= (model.epochMinute + 1) * MINUTE_MS, 'evaluatedAt exceeds the tolerance');
    const shieldedApps = Object.keys(CHECKED_APPS).filter(screenTime.isShielded);
    const expectedApps = listShieldedApps(isEarly ? stepMinute(model) : model, CHECKED_APPS);
    const time = new Date(evaluatedAt).toISOString();
    assert.deepEqual({ time, apps: shieldedApps }, { time, apps: expectedApps });

    const { applicationTokens, categoryTokens, exceptionTokens } = screenTime.getShieldSet();
    const tokenCount = Math.max(applicationTokens.length, categoryTokens.length, exceptionTokens.length);
    const windowCount = screenTime.getWindows().length;
    assert.ok(tokenCount <= 50 && windowCount <= 20, `${tokenCount} tokens and ${windowCount} activities`);

    statistics.checkCount += 1;
    statistics.shieldedCheckCount += Number(shieldedApps.length > 0);
    statistics.grantCheckCount += Number(model.grant !== null);
    statistics.maxTokenCount = Math.max(statistics.maxTokenCount, tokenCount);
    statistics.maxWindowCount = Math.max(statistics.maxWindowCount, windowCount);
  }

  /** Time passes with the app suspended or closed. */
  async advanceMinutes(minutes: number): Promise<void> {
    const { clock, screenTime } = this.services;
    const stepModelTo = (instant: number) => {
      while ((this.model.epochMinute + 1) * MINUTE_MS <= instant) {
        this.model = stepMinute(this.model);
      }
    };
    const unsubscribe = screenTime.subscribeToCallbacks(({ deliveredAt, evaluatedAt }) => {
      stepModelTo(deliveredAt);
      this.checkShields(evaluatedAt);
    });
    clock.advance(minutes * MINUTE_MS);
    unsubscribe();
    stepModelTo(clock.now());
    await this.flushTasks();
    this.isForeground = false;
    this.statistics.minuteCount += minutes;

    // With punctual callbacks the shields must be right at any minute, which shows that no window is missing.
    // A boundary in a skipped or repeated hour has no punctual callback, so those days are exempt.
    const minutesSinceTransitions = TIME_ZONES[this.model.timeZone].summer.map(
      transition => this.model.epochMinute - transition,
    );
    if (
      this.callbackOffsets.length === 0 &&
      !minutesSinceTransitions.some(age => age >= 0 && age < MINUTES_PER_DAY)
    ) {
      this.checkShields();
    }
  }

  refreshModelPlan(): void {
    const { plan, epochMinute } = this.model;
    const latestPlan = this.isStoreFailing ? plan : this.subscription;
    const isUnexpired = latestPlan !== null && epochMinute < latestPlan.expiryMinute;
    this.model = revokeOverriddenGrant({ ...this.model, plan: isUnexpired ? latestPlan : null });
  }

  async openApp(): Promise<void> {
    await this.driver.open();
    this.isForeground = true;
    this.model = revokeOverriddenGrant(this.model);
    this.refreshModelPlan();
    this.checkShields();
  }

  async closeApp(): Promise<void> {
    await this.driver.close();
    this.isForeground = false;
  }

  async ensureForeground(): Promise<void> {
    if (!this.isForeground) {
      await this.openApp();
    }
  }

  /** `updateModel` returns null when the app must refuse `thunk`. */
  async runCommand(
    thunk: AppThunk<Promise<{ status: string }>>,
    updateModel: (model: Model) => Model | null,
  ): Promise<void> {
    await this.ensureForeground();
    const nextModel = updateModel(this.model);
    const isAccepted = nextModel !== null && !exceedsIosLimits(nextModel);
    const { status } = await this.driver.dispatch(thunk);
    assert.notEqual(status, 'failed');
    assert.equal(status === 'done' || status === 'approved', isAccepted, `unexpected status ${status}`);
    assert.equal(this.driver.state.rules.isSyncFailing, false);
    this.model = isAccepted ? revokeOverriddenGrant(nextModel) : this.model;
    this.statistics.refusalCount += Number(!isAccepted);
    this.checkShields();
  }
}

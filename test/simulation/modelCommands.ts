import {
  canFocusBlock,
  getLocalDay,
  isActive,
  isFocusBlocking,
  listScopesInForce,
  type Model,
  type ModelScope,
} from './model';

export function exceedsIosLimits(model: Model): boolean {
  const blocks = Object.values(model.blocks).filter(block => block.enabled);
  const limits = Object.values(model.limits).filter(limit => limit.enabled);
  const apps = new Set([...blocks, ...limits, model.focusScope].flatMap(scope => scope.apps));
  const windowKeys = new Set(blocks.map(block => block.windowKey));
  return apps.size > 50 || windowKeys.size > 14 || model.alwaysAvailable.apps.length > 49;
}

export function endGrant(model: Model): Model {
  return model.grant ? { ...model, grant: null, minutesSinceGrantEnd: 0 } : model;
}

export function revokeOverriddenGrant(model: Model): Model {
  return isActive(model) && !isFocusBlocking(model) ? model : endGrant(model);
}

export function listBorrowableApps(model: Model): string[] {
  return listScopesInForce(model)
    .flatMap(scope => scope.apps)
    .filter(app => !model.alwaysAvailable.apps.includes(app));
}

/** Null when Borrow must be refused. */
export function startGrant(model: Model, app: string, minutes: number): Model | null {
  const today = getLocalDay(model);
  const isAllowed =
    !model.grant &&
    !isFocusBlocking(model) &&
    listBorrowableApps(model).includes(app) &&
    model.grantDays.filter(day => day === today).length < model.borrowSettings.dailyCount &&
    model.minutesSinceGrantEnd >= model.borrowSettings.cooldownMinutes;
  return isAllowed
    ? { ...model, grant: { app, remainingMinutes: minutes }, grantDays: [...model.grantDays, today] }
    : null;
}

/** Null when a session is already open. */
export function startSession(model: Model, minutes: number): Model | null {
  const focus = { remainingMinutes: minutes, isPaused: false, isBlocking: canFocusBlock(model) };
  return model.focus ? null : { ...model, focus };
}

export function revokePermission(model: Model): Model {
  const voidScope = <Scope extends ModelScope>(scope: Scope): Scope => ({
    ...scope,
    apps: [],
    categories: [],
    isVoid: scope.isVoid || scope.apps.length + scope.categories.length > 0,
  });
  const voidRules = <Rule extends ModelScope>(rules: Record<string, Rule>) =>
    Object.fromEntries(Object.entries(rules).map(([id, rule]) => [id, voidScope(rule)]));
  return {
    ...model,
    isAuthorized: false,
    blocks: voidRules(model.blocks),
    limits: voidRules(model.limits),
    focusScope: voidScope(model.focusScope),
    alwaysAvailable: voidScope(model.alwaysAvailable),
  };
}

import type { Selection } from './screenTime';

export type ProtectionRouteParams = {
  /** Without an id the editor creates a rule, starting from `pickedSelection`. */
  TimeBlockEditor: { timeBlockId?: string; pickedSelection?: Selection } | undefined;
  DailyLimitEditor: { dailyLimitId?: string; pickedSelection?: Selection } | undefined;
  AlwaysAvailable: undefined;
  /** `returnsOnApproval` returns to the previous screen after approval, instead of continuing the setup. */
  Permission: { returnsOnApproval: boolean } | undefined;
  Plan: undefined;
  ChooseApps: undefined;
  SetupResult: undefined;
  ChangeDelay: undefined;
  /** The unlock request that a guarded command needs. */
  Unlock: undefined;
};

export type ProtectionRouteParams = {
  TimeBlockEditor: { timeBlockId?: string } | undefined;
  DailyLimitEditor: { dailyLimitId?: string } | undefined;
  Permission: undefined;
  Plan: undefined;
  ChooseApps: undefined;
  /** The change delay: its setting, and the unlock request that a guarded action needs. */
  ChangeDelay: undefined;
};

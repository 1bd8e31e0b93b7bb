export type InsightsRouteParams = {
  CheckIn: { weekStart?: string } | undefined;
};

import type { FilterKey, Platform } from './filters';
import type { InsightsRouteParams } from './insights';
import type { LauncherRouteParams } from './launcher';
import type { ProtectionRouteParams } from './protectionRoutes';
import type { SocialRouteParams } from './social';

export type TabParams = {
  Home: undefined;
  Rules: undefined;
  Social: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RouteParams = LauncherRouteParams &
  ProtectionRouteParams &
  SocialRouteParams &
  InsightsRouteParams & {
    Onboarding: undefined;
    Tabs: { screen: keyof TabParams } | undefined;
    WidgetGuide: undefined;
    HomeScreenGuide: undefined;
    ConnectionGuide: { entryId?: string } | undefined;
    Focus: undefined;
    FocusSettings: undefined;
    Borrow: undefined;
    BorrowSettings: undefined;
    Feedback: { platform: Platform; filterKey: FilterKey } | undefined;
    FeedbackList: undefined;
    Legal: { document: 'terms' | 'privacy' };
    Licenses: undefined;
  };

export type RouteName = keyof RouteParams;

/** A serialisable navigation target. */
export type AppRoute = { [Name in RouteName]: { name: Name; params?: RouteParams[Name] } }[RouteName];

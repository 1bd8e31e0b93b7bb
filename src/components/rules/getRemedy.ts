import type { InactiveReason } from '../../domain/rules/protectionStatus';
import type { AppRoute } from '../../types/routes';

interface Remedy {
  /** Completes "Focus needs …". */
  requirement: string;
  label: string;
  route: AppRoute;
}

/** What the user can do about protection that is off for `reason`. */
export function getRemedy(reason: InactiveReason): Remedy {
  switch (reason) {
    case 'noPlan':
    case 'planExpired':
      return { requirement: 'the plan', label: 'See the plan', route: { name: 'Plan' } };
    case 'masterOff':
      return {
        requirement: 'your rules on',
        label: 'Go to Rules',
        route: { name: 'Tabs', params: { screen: 'Rules' } },
      };
    default:
      return { requirement: 'Screen Time', label: 'Allow Screen Time', route: { name: 'Permission' } };
  }
}

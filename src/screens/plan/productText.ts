import type { PlanProduct } from '../../types/plan';

export const PERIOD_NAMES: Record<PlanProduct['period'], string> = { year: 'Yearly', month: 'Monthly' };

/** "$19.99 a year". */
export function formatPrice({ displayPrice, period }: PlanProduct): string {
  return `${displayPrice} a ${period}`;
}

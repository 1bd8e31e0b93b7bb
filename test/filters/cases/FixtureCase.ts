import type { FilterKey } from '../../../src/types/filters';

export interface FixtureCase {
  title: string;
  fixture: string;
  /** The case runs once on each. */
  routes: string[];
  filterKeys: readonly FilterKey[];
  hidden: string[];
  visible: string[];
}

import type { FilterKey } from '../../../src/types/filters';

export interface FixtureCase {
  title: string;
  fixture: string;
  /** The case runs once on each. */
  routes: string[];
  filterKeys: readonly FilterKey[];
  hidden: string[];
  visible: string[];
  /** The fixture has only labels to match, so the result depends on the language. */
  dependsOnLabels?: boolean;
}

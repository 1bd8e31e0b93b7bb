import { decodePolicyFile, type ShieldScenario } from '../../../test/contracts/shieldScenario';
import scenariosJson from '../../../test/contracts/shieldSets.generated.json';
import { computeShieldSet } from './computeShieldSet';

// The scenarios are written in dev/scripts/shieldVectors. ComputeShieldSetTests.swift reads the same file.
const scenarios = scenariosJson as ShieldScenario[];

test('the contract has at least 1,000 vectors', () => {
  expect(scenarios.flatMap(scenario => scenario.vectors).length).toBeGreaterThanOrEqual(1000);
});

test.each(scenarios)('$name', ({ policy, grant, thresholds, vectors }) => {
  const actualVectors = vectors.map(([now, timeZone]) => {
    const shieldSet = computeShieldSet(decodePolicyFile(policy), grant, thresholds, now, timeZone);
    const { applicationTokens, categoryTokens, shieldsAllCategories, exceptionTokens } = shieldSet;
    return [now, timeZone, applicationTokens, categoryTokens, shieldsAllCategories, exceptionTokens];
  });

  expect(actualVectors).toEqual(vectors);
});

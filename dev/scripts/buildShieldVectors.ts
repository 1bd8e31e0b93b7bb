import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createRandomScenarios } from './shieldVectors/randomScenarios';
import { WRITTEN_SCENARIOS } from './shieldVectors/writtenScenarios';

const OUTPUT_PATH = path.join(__dirname, '../../test/contracts/shieldSets.generated.json');

const scenarios = [...WRITTEN_SCENARIOS, ...createRandomScenarios()];
writeFileSync(OUTPUT_PATH, `[\n${scenarios.map(scenario => JSON.stringify(scenario)).join(',\n')}\n]\n`);
console.log(
  `Wrote ${scenarios.flatMap(scenario => scenario.vectors).length} vectors in ${scenarios.length} scenarios.`,
);

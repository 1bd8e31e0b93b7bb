import { buildPageScript } from '../../src/domain/social/buildPageScript';
import { getFilterKeys } from '../../src/domain/social/filterPacks';
import { PLATFORMS } from '../../src/domain/social/sites';

function parseChoice<Choice extends string>(name: string, value: string, choices: readonly Choice[]): Choice {
  const choice = choices.find(candidate => candidate.toLowerCase() === value.toLowerCase());
  if (!choice) {
    console.error(`${name} must be one of ${choices.join(', ')}; received "${value}"`);
    console.error('Usage: npm run -s filters:print -- <platform> [filterKey...]');
    process.exit(2);
  }
  return choice;
}

const [platformArgument = '', ...filterKeyArguments] = process.argv.slice(2);
const platform = parseChoice('platform', platformArgument, PLATFORMS);
const offeredKeys = getFilterKeys(platform);
const filterKeys = filterKeyArguments.map(argument => parseChoice('filterKey', argument, offeredKeys));

console.log(buildPageScript(platform, filterKeys.length > 0 ? filterKeys : offeredKeys));

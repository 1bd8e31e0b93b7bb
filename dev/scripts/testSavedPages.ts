import { existsSync } from 'node:fs';
import path from 'node:path';
import { runFilterTests } from './runFilterTests';

const [directoryArgument, ...playwrightArguments] = process.argv.slice(2);
// npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryArgument ?? '');

if (!directoryArgument || !existsSync(path.join(directory, 'cases.json'))) {
  console.error(`directory must contain cases.json; received "${directoryArgument ?? ''}"`);
  console.error('Usage: npm run test:pages -- <directory>');
  process.exit(2);
}

process.exitCode = runFilterTests(['savedPages.spec.ts', ...playwrightArguments], {
  SAVED_PAGES_DIRECTORY: directory,
});

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expectCaseToPass, type FilterCase } from './support/filterCase';
import { test } from './support/test';

type SavedCase = Omit<FilterCase, 'html'> & { file: string };

// Set by `npm run test:pages`. Saved pages are other people's markup, so the project holds none.
const directory = process.env.SAVED_PAGES_DIRECTORY;

if (directory) {
  const readPageFile = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const savedCases: SavedCase[] = JSON.parse(readPageFile('cases.json'));

  savedCases.forEach(({ file, ...savedCase }, index) => {
    test(`${index + 1}. ${file} as ${savedCase.url} with ${savedCase.filterKeys.join(', ')}`, ({ site }) =>
      expectCaseToPass(site, { ...savedCase, html: readPageFile(file) }));
  });
}

import { writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const OUTPUT_PATH = 'src/domain/social/pageScript.generated.ts';

// Hermes does not keep function source, so the script must reach the app as a string.
const { outputFiles } = buildSync({
  stdin: {
    contents: "import { installFilters } from './installFilters'; installFilters(config);",
    resolveDir: 'src/pageScript',
  },
  bundle: true,
  minify: true,
  // Without exports, this format adds no wrapper. `serializePageScript` adds the only one.
  format: 'esm',
  target: 'safari17',
  write: false,
});
const source = outputFiles.map(file => file.text.trim()).join('');

writeFileSync(
  OUTPUT_PATH,
  `// Generated from src/pageScript by \`npm run generate:page-script\`. Do not edit.
export const PAGE_SCRIPT_SOURCE: string = ${JSON.stringify(source)};
`,
);
console.log(`Wrote ${OUTPUT_PATH} (${Buffer.byteLength(source)} bytes of script)`);

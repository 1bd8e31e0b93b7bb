import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/ios';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/main.jsbundle`;
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;
const MAX_BYTECODE_BYTES = 5_000_000;
const PREVIEW_SOURCE_PATTERN = /^(dev|test)\/|node_modules\/react-native-web\//;

function buildBundle(): void {
  const options = [
    ['--platform', 'ios'],
    ['--dev', 'false'],
    ['--minify', 'false'],
    ['--entry-file', 'index.tsx'],
    ['--bundle-output', BUNDLE_PATH],
    ['--sourcemap-output', SOURCE_MAP_PATH],
  ];
  execFileSync('expo', ['export:embed', ...options.flat()], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Uses the flags of the Xcode release build, where `SOURCEMAP_FILE` moves debug information to a source map. */
function compileBytecode(): void {
  const binaryDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const compilerPath = path.join('node_modules/hermes-compiler/hermesc', binaryDirectory, 'hermesc');
  execFileSync(
    compilerPath,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', BYTECODE_PATH, BUNDLE_PATH],
    {
      stdio: 'inherit',
    },
  );
}

function checkSources(): void {
  const { sources } = JSON.parse(readFileSync(SOURCE_MAP_PATH, 'utf8')) as { sources: string[] };
  const previewSources = sources
    .map(source => source.replace(process.cwd(), '').replace(/^\//, ''))
    .filter(source => PREVIEW_SOURCE_PATTERN.test(source));
  if (previewSources.length > 0) {
    throw new Error(`The phone bundle contains preview or test code:\n${previewSources.join('\n')}`);
  }
}

function checkBytecodeSize(): void {
  const { size } = statSync(BYTECODE_PATH);
  console.log(`Hermes bytecode: ${size} bytes`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${BYTECODE_PATH} must be at most ${MAX_BYTECODE_BYTES} bytes, received ${size}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle();
compileBytecode();
checkSources();
checkBytecodeSize();

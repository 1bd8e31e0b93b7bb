const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const { readdirSync } = require('node:fs');

// Each layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['database', 'services'],
  ['domain'],
  ['types', 'constants', 'utils'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));

const screenZones = readdirSync(`${__dirname}/src/screens`).map(directory => ({
  target: `./src/screens/${directory}`,
  from: './src/screens',
  except: [`./${directory}`],
}));

const adapterZone = {
  target: ['./src/App.tsx', ...LAYERS.flat().map(toSourcePath)].filter(path => path !== './src/services'),
  from: ['./src/services/ios', './src/services/shared', './src/pageScript'],
};

const pageScriptZone = { target: './src/pageScript', from: './src', except: ['./pageScript', './types'] };
const toolingZone = { target: ['./src', './index.tsx'], from: ['./dev', './test'] };

module.exports = [
  { ignores: ['server/', 'ios/', 'build/', '.expo/', '**/.build/', '**/*.generated.*'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-imports': [
        'error',
        {
          // Metro keeps unused exports, so these index modules would add megabytes of bytecode.
          paths: [
            { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
            { name: 'date-fns', message: 'Import date-fns/<function>.' },
          ],
        },
      ],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, adapterZone, pageScriptZone, toolingZone] },
      ],
    },
  },
];

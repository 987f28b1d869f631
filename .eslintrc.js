const LOGIC_DIRECTORIES = [
  'translation',
  'search',
  'subtitles',
  'languages',
  'text',
];

/** Directories of src/, top layer first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks'],
  ['components'],
  ['core'],
  ['library'],
  ['store'],
  LOGIC_DIRECTORIES,
  ['services', 'types'],
];

const toSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Imports run downward. See docs/architecture.md.',
}));

const UNSUPPORTED_BY_HERMES = 'Hermes does not implement this API.';

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', '!.eslintrc.js', '!.prettierrc.js'],
  settings: {
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './App.tsx'],
            from: ['./native', './connectors'],
            message: 'Entry points inject implementations.',
          },
          {
            target: [
              './src',
              './App.tsx',
              './native',
              './connectors',
              './index.js',
            ],
            from: ['./dev', './test', './bench'],
            message: 'Release code must not import development code.',
          },
        ],
      },
    ],
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {
      files: ['test/**', 'dev/**', 'bench/**'],
      env: {node: true, browser: true, es2022: true},
    },
    {
      files: ['App.tsx', 'src/**', 'native/**', 'connectors/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            'TextDecoder',
            'WebAssembly',
            'crypto',
            'structuredClone',
          ].map(name => ({name, message: UNSUPPORTED_BY_HERMES})),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {object: 'AbortSignal', property: 'any'},
            {object: 'AbortSignal', property: 'timeout'},
            {object: 'Intl', property: 'DisplayNames'},
            {object: 'Intl', property: 'PluralRules'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'Segmenter'},
            {object: 'Map', property: 'groupBy'},
            {object: 'Object', property: 'groupBy'},
            {object: 'signal', property: 'reason'},
            {property: 'throwIfAborted'},
            {property: 'toSorted'},
          ].map(api => ({...api, message: UNSUPPORTED_BY_HERMES})),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[regex.flags=/v/]',
            message: UNSUPPORTED_BY_HERMES,
          },
        ],
      },
    },
    {
      files: [...LOGIC_DIRECTORIES, 'core', 'library', 'store', 'services'].map(
        directory => `src/${directory}/**`,
      ),
      rules: {
        'no-restricted-imports': ['error', 'react', 'react-native'],
      },
    },
  ],
};

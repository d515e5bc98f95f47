const UI = ['screens', 'navigation', 'components', 'context'];
const NEVER_SHIPPED = ['dev', 'test', 'bench', 'functions'];

/** Imports run one way: screens → store → sync → domain → types. */
function mayNotImport(files, folders, packages = []) {
  const group = [...folders, ...NEVER_SHIPPED].flatMap(folder => [
    `./**/${folder}/**`,
    `../**/${folder}/**`,
  ]);
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['react-dom', 'react-native-web', ...packages],
          patterns: [{group, message: 'See docs/architecture.md.'}],
        },
      ],
    },
  };
}

const hermesLacks = 'Hermes, the engine on phones, lacks this.';

const shippedCode = {
  files: ['index.js', 'App.tsx', 'src/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      {name: 'TextDecoder', message: hermesLacks},
      {name: 'structuredClone', message: hermesLacks},
      {name: 'URL', message: 'On phones it misreads custom schemes.'},
      'document',
      'window',
      'localStorage',
    ],
    'no-restricted-properties': [
      'error',
      {property: 'toSorted', message: hermesLacks},
      {property: 'formatToParts', message: hermesLacks},
      {property: 'groupBy', object: 'Object', message: hermesLacks},
      {property: 'groupBy', object: 'Map', message: hermesLacks},
      {property: 'RelativeTimeFormat', object: 'Intl', message: hermesLacks},
      {property: 'PluralRules', object: 'Intl', message: hermesLacks},
      {property: 'supportedValuesOf', object: 'Intl', message: hermesLacks},
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: "Literal[value='web'], Property[key.name='web']",
        message: 'The preview hands in stand-ins; the app never tests for it.',
      },
    ],
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'functions/lib/', '!.*.js'],
  rules: {'no-duplicate-imports': 'error', 'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: ['test/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {files: ['*.mjs'], parserOptions: {ecmaVersion: 'latest'}},
    shippedCode,
    mayNotImport(['index.js'], []),
    mayNotImport(['App.tsx', 'src/**'], ['services']),
    mayNotImport(['src/services/**'], [...UI, 'store', 'sync']),
    mayNotImport(['src/store/**'], [...UI, 'services'], ['react-native']),
    mayNotImport(
      ['src/sync/**', 'src/utils/**'],
      [...UI, 'services', 'store'],
      ['react', 'react-native'],
    ),
    mayNotImport(
      ['src/domain/**'],
      [...UI, 'services', 'store', 'sync'],
      ['react', 'react-native'],
    ),
    mayNotImport(
      ['src/types/**'],
      [...UI, 'services', 'store', 'sync', 'domain', 'utils'],
    ),
  ],
};

const PHONE_ONLY_PACKAGES = [
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-google-signin/google-signin',
  '@react-native-ml-kit/text-recognition',
  'react-native-config',
  'react-native-file-access',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
];
const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Stand-ins are passed in by dev/main.js.',
};
const ADAPTER_IMPORTS = {
  group: [...PHONE_ONLY_PACKAGES, '/services/**'],
  message: 'Use the services object that the entry point creates.',
};
const HERMES_MESSAGE = 'Hermes does not implement this.';

const restrictImports = (files, forbiddenImports) => ({
  files,
  excludedFiles: '*.test.js',
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          DEV_IMPORTS,
          ADAPTER_IMPORTS,
          {
            group: forbiddenImports,
            message: 'Dependencies point from components to store to domain.',
          },
        ],
      },
    ],
  },
});

const UI_IMPORTS = ['/components/**', '/common/**', '/navigation/**'];
const IO_IMPORTS = ['/database/**', '/http/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    'build/',
    'dist/',
    '*.d.ts',
  ],
  rules: {
    curly: 'error',
    'no-undef': 'error',
    'react/react-in-jsx-scope': 'off',
    'react-native/no-color-literals': 'error',
  },
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: '*.test.js',
      rules: {
        'no-console': 'error',
        'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}],
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map(
            name => ({name, message: HERMES_MESSAGE}),
          ),
        ],
        'no-restricted-properties': [
          'error',
          {object: 'Date', property: 'now', message: 'Use the trusted clock.'},
          {object: 'Object', property: 'groupBy', message: HERMES_MESSAGE},
          {object: 'Map', property: 'groupBy', message: HERMES_MESSAGE},
          {property: 'toSorted', message: HERMES_MESSAGE},
        ],
        'no-restricted-syntax': [
          'error',
          ...[
            'Literal[regex.flags=/v/]',
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          ].map(selector => ({selector, message: HERMES_MESSAGE})),
        ],
      },
    },
    restrictImports(
      ['src/{components,common,navigation,hooks,theme}/**'],
      IO_IMPORTS,
    ),
    restrictImports(['src/store/**'], UI_IMPORTS),
    restrictImports(
      ['src/{database,http,utils}/**'],
      [...UI_IMPORTS, '/store/**'],
    ),
    restrictImports(
      ['src/domain/**'],
      [...UI_IMPORTS, ...IO_IMPORTS, '/store/**', 'react', 'react-native'],
    ),
    {files: ['src/services/specs/*.js'], parser: 'hermes-eslint'},
    {
      files: ['benchmarks/**', 'dev/**', 'e2e/**'],
      env: {browser: true, node: true},
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['*.test.js', '__tests__/**'],
      env: {jest: true, node: true},
      globals: {setTimeZone: 'readonly'},
    },
  ],
};

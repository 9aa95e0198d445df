/** Imports run down this list, never up. */
const LAYERS = [
  ['screens'],
  ['contexts'],
  ['components', 'tasks'],
  ['store', 'cloud', 'device'],
  ['formats'],
  ['training'],
];

const inSource = folders => folders.map(folder => `src/${folder}`);

const ZONES = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, above + 1).flat()),
    message: 'Imports run one way, from screens down to training.',
  })),
  {
    target: 'src/components',
    from: inSource(['tasks', 'store', 'cloud']),
    message: 'Components get their data by props.',
  },
  {target: 'src/tasks', from: 'src/components'},
  {target: 'src/store', from: 'src/cloud'},
  {target: 'src/cloud', from: 'src/store'},
  {
    target: ['src/*.*', 'src/!(device)/**', 'src/device/*.*'],
    from: 'src/device/native',
    message: 'Only index.js and dev/ choose implementations.',
  },
  {target: 'functions', from: 'src', except: ['./training']},
  {
    target: ['index.js', 'src', 'functions'],
    from: ['dev', 'scripts', '__tests__'],
    message: 'A release works without it.',
  },
];

const FIREBASE = {
  group: ['firebase/*', '@firebase/*'],
  message: 'Only src/cloud talks to Firebase.',
};

const PHONE_ONLY = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@op-engineering/op-sqlite',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-background-actions',
    'react-native-ble-plx',
    'react-native-geolocation-service',
    'react-native-get-random-values',
    'react-native-image-picker',
    'react-native-linear-gradient',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Use it through an adapter in src/device/native.',
};

const REACT = {
  group: ['react', 'react-native*', '@react-nat*', '@react-navigation/*'],
  message: 'This layer runs without a screen, in Node too.',
};

const ALL_OF_DATE_FNS = {
  name: 'date-fns',
  message: 'Metro bundles all that a module imports. Use date-fns/NAME.',
};

const BARE_TEXT = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$/] > ' +
    ':matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'A browser draws text anywhere, but a phone only inside a Text.',
};

const forbid = (files, patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', {patterns, paths: [ALL_OF_DATE_FNS]}],
  },
});

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'functions/lib/', 'vendor/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {basePath: __dirname, zones: ZONES},
    ],
  },
  overrides: [
    forbid('src/**', [FIREBASE, PHONE_ONLY]),
    forbid('src/{tasks,store,formats,training}/**', [
      FIREBASE,
      PHONE_ONLY,
      REACT,
    ]),
    forbid('src/cloud/**', [PHONE_ONLY, REACT]),
    forbid('src/device/native/**', [FIREBASE]),
    {
      files: 'src/**',
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-syntax': ['error', BARE_TEXT],
      },
    },
    {
      files: '*.{ts,tsx,mts}',
      excludedFiles: '__tests__/**',
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    // Playwright's `expect` takes a message.
    {
      files: '__tests__/e2e/**',
      rules: {'jest/valid-expect': ['error', {maxArgs: 2}]},
    },
  ],
};

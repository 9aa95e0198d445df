const ES_MODULES = [
  '@exodus',
  '@op-engineering',
  '@peculiar',
  'asn1js',
  'p-timeout',
  'pbf',
  'txml',
  'd3-.*',
  'internmap',
];

const NEED_EMULATORS = [
  '/__tests__/rules/.*\\.test\\.ts$',
  '\\.emulator\\.test\\.ts$',
];

const transforming = packages => ({
  transformIgnorePatterns: [`node_modules/(?!(${packages.join('|')})/)`],
});

const inNode = {
  ...transforming(ES_MODULES),
  roots: ['<rootDir>/__tests__'],
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/__tests__/support/jest/environment.ts'],
  transform: {
    // React Native's preset cannot compile these server libraries' static blocks.
    'node_modules/(@peculiar|asn1js)/.+\\.js$': [
      'babel-jest',
      {
        configFile: false,
        presets: [['@babel/preset-env', {targets: {node: 'current'}}]],
      },
    ],
    '\\.m?[jt]sx?$': 'babel-jest',
  },
};

const withEmulators = {
  ...inNode,
  globalSetup: '<rootDir>/__tests__/support/jest/startEmulators.ts',
  globalTeardown: '<rootDir>/__tests__/support/jest/stopEmulators.ts',
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: NEED_EMULATORS,
    },
    {...withEmulators, displayName: 'emulators', testRegex: NEED_EMULATORS},
    {
      ...withEmulators,
      ...transforming([...ES_MODULES, '@?react-na[^/]*', '@shopify']),
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testRegex: '\\.test\\.tsx$',
    },
  ],
};

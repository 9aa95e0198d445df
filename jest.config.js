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

const inNode = {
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
    '\\.[jt]sx?$': 'babel-jest',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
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
    {
      ...inNode,
      displayName: 'emulators',
      testRegex: NEED_EMULATORS,
      globalSetup: '<rootDir>/__tests__/support/jest/startEmulators.ts',
      globalTeardown: '<rootDir>/__tests__/support/jest/stopEmulators.ts',
    },
  ],
};

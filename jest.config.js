const ES_MODULES = [
  '@op-engineering',
  'p-timeout',
  'pbf',
  'txml',
  'd3-.*',
  'internmap',
];

module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
};

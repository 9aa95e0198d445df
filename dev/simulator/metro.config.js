/* eslint-env node */
const {mergeConfig} = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');
const base = require('../../metro.config');

const {DEV_PORTS} = tsx.require('../node/ports.ts', __filename);

module.exports = mergeConfig(base, {
  server: {
    // A debug build asks Metro for index.bundle, and gets this folder's entry point.
    rewriteRequestUrl: url =>
      url.replace(/^(\w+:\/\/[^/]+)?\/index\./, '$1/dev/simulator/index.'),
  },
  serializer: {
    getRunModuleStatement: (...module) =>
      `globalThis.DEV_PORTS = ${JSON.stringify(DEV_PORTS)};` +
      base.serializer.getRunModuleStatement(...module),
  },
});

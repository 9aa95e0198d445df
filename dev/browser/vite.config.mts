import react from '@vitejs/plugin-react';
import {join} from 'node:path';
import {defineConfig} from 'vite';
import type {Plugin} from 'vite';

const root = import.meta.dirname;

// React Native libraries keep their browser code in `.web.js` files, and some ship JSX.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

/** op-sqlite's worker imports a WebAssembly file for its address, which Vite spells `?url`. */
const wasmAsUrl: Plugin = {
  name: 'wasm-as-url',
  enforce: 'pre',
  resolveId(source, importer) {
    return source.endsWith('.wasm')
      ? this.resolve(`${source}?url`, importer)
      : null;
  },
};

export default defineConfig(({command}) => ({
  root,
  publicDir: join(root, '../../src/assets/bundled'),
  cacheDir: join(root, '../../.cache/vite'),
  logLevel: 'warn',
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: String(command === 'serve')},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
  worker: {
    format: 'es',
    plugins: () => [wasmAsUrl],
    // SQLite looks for its WebAssembly file by name.
    rolldownOptions: {output: {assetFileNames: 'assets/[name][extname]'}},
  },
  build: {
    emptyOutDir: true,
    // Readable names in a failed test's stack and in a profile.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [join(root, 'index.html'), join(root, 'phone.html')],
      moduleTypes,
    },
  },
}));

import path from 'node:path';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './workletsPlugin.mjs';

const {
  API_PORT = '8000',
  PREVIEW_PORT = '5173',
  PREVIEW_ENTRY = 'dev/preview.entry.jsx',
  PREVIEW_BUILD_DIRECTORY = 'build/preview',
  VITE_API_URL = `http://localhost:${API_PORT}`,
} = process.env;

const projectRoot = path.resolve(import.meta.dirname, '../..');
const entryPath = path.resolve(projectRoot, PREVIEW_ENTRY);
const extensions = ['.web.js', '.web.jsx', '.mjs', '.js', '.jsx', '.json'];
const listenOptions = { host: '127.0.0.1', port: Number(PREVIEW_PORT), strictPort: true };
const workletsPlugin = createWorkletsPlugin(path.join(projectRoot, 'node_modules/.cache/worklets'));

// React Native packages publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => {
  const nativeGlobals = { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') };

  return {
    root: import.meta.dirname,
    cacheDir: path.join(projectRoot, 'node_modules/.cache/vite', PREVIEW_PORT),
    clearScreen: false,
    plugins: [workletsPlugin],
    define: { ...nativeGlobals, 'import.meta.env.VITE_API_URL': JSON.stringify(VITE_API_URL) },
    resolve: {
      alias: { 'react-native': 'react-native-web', 'virtual:preview-entry': entryPath },
      extensions,
    },
    optimizeDeps: {
      entries: [entryPath],
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin],
        resolve: { extensions },
        transform: { define: nativeGlobals },
      },
    },
    build: {
      outDir: path.resolve(projectRoot, PREVIEW_BUILD_DIRECTORY),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
    server: listenOptions,
    preview: listenOptions,
  };
});

import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const WORKLET_LIBRARIES =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler))\/.*\.js$/;
// Libraries ship their own `.web` files. The app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

/** Reanimated needs its Babel plugin wherever a worklet is defined. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: WORKLET_LIBRARIES,
      code: /worklet|use(Animated|Derived)|Gesture/i,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code ?? null;
    },
  },
};

/** `apiUrl` is proxied at /api, so the browser needs no CORS. */
export function createViteConfig(
  apiUrl: string,
  mode: 'development' | 'production',
): InlineConfig {
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    mode,
    configFile: false,
    root: __dirname,
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules', '.vite'),
    logLevel: 'warn',
    plugins: [react(), workletsPlugin],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, '.dev', 'browser'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
    },
    server: {
      host: '127.0.0.1',
      proxy: {
        '/api': { target: apiUrl, rewrite: url => url.slice('/api'.length) },
      },
    },
  };
}

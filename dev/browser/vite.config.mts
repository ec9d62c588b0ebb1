import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// Libraries ship their browser builds as .web files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = {'.js': 'jsx'} as const;

/** Runs the Babel plugin that Metro runs, without which animations and gestures do nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('x')
            ? ['typescript', 'jsx']
            : ['typescript'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../../build/vite',
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: {__DEV__: String(mode === 'development'), global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    chunkSizeWarningLimit: 5000,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes},
  },
  server: {
    host: '127.0.0.1',
    // The server has no CORS, because phones don't need it.
    proxy: {
      '/api/': {
        target: process.env.API_URL,
        ws: true,
        rewrite: path => path.replace('/api', ''),
      },
    },
  },
}));

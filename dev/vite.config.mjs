import path from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';

const DEV_DIRECTORY = import.meta.dirname;
const PROJECT_DIRECTORY = path.dirname(DEV_DIRECTORY);
const PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const API_URL = `http://127.0.0.1:${process.env.SERVER_PORT ?? 8000}`;
const SERVER_OPTIONS = {host: '127.0.0.1', port: PORT, strictPort: true};

// React Native libraries publish browser variants as .web.js, and JSX as .js.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'};

const PROJECT_FILES = /^(?!\0|.*\/node_modules\/).*\.js$/;
const WORKLET_LIBRARY_FILES =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/;

// Discovering a dependency reloads the page, so discovery is off. List every
// import that is CommonJS or uses React; other ES modules are served unbundled.
const PREBUNDLED_DEPENDENCIES = [
  '@react-native-vector-icons/material-design-icons/static',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'async-mutex',
  'axios',
  'imurmurhash',
  'react',
  'react-dom',
  'react-dom/client',
  'react-native',
  'react-native-gesture-handler',
  'react-native-gesture-handler/ReanimatedSwipeable',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-svg',
  'react-native-toast-message',
  'react-native-worklets',
  'react-redux',
  'react/jsx-runtime',
  'sql.js',
  'tesseract.js',
  'uuid',
  'wink-eng-lite-web-model',
  'wink-nlp',
];

const createBabelPlugin = () => ({
  name: 'babel',
  enforce: 'pre',
  transform: {
    filter: {id: [PROJECT_FILES, WORKLET_LIBRARY_FILES]},
    handler: async (source, filename) => {
      const {code, map} = await transformAsync(source, {
        filename,
        cwd: PROJECT_DIRECTORY,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        presets: [['@babel/preset-react', {runtime: 'automatic'}]],
        plugins: [
          ['module-resolver', {root: [path.join(PROJECT_DIRECTORY, 'src')]}],
          ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
        ],
      });
      return {code, map};
    },
  },
});

export default defineConfig(({mode}) => ({
  root: DEV_DIRECTORY,
  // Concurrent previews would overwrite a shared cache.
  cacheDir: path.join(PROJECT_DIRECTORY, `node_modules/.vite/${PORT}`),
  server: SERVER_OPTIONS,
  preview: SERVER_OPTIONS,
  plugins: [
    createBabelPlugin(),
    svgr({include: '**/*.svg', svgrOptions: {native: true}}),
  ],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    'process.env.API_URL': JSON.stringify(API_URL),
  },
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: PREBUNDLED_DEPENDENCIES,
    noDiscovery: true,
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [createBabelPlugin()],
      resolve: {extensions: EXTENSIONS},
    },
  },
  build: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      input: ['index.html', 'phone.html'].map(fileName =>
        path.join(DEV_DIRECTORY, fileName),
      ),
      // 'use client' in dependencies has no meaning without server components.
      checks: {moduleLevelDirective: false},
      // tesseract.js requests its language data by file name.
      output: {assetFileNames: 'assets/[name][extname]'},
    },
  },
}));

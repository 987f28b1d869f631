import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** `.web.*` selects the libraries' own browser files. The app has none. */
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'].flatMap(extension => [
  `.web${extension}`,
  extension,
]);

/** react-native-toast-message ships JSX in .js files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.(js|tsx?)$/,
      code: /['"]worklet['"]|useAnimatedStyle|useDerivedValue/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        cwd: PROJECT_ROOT,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

/** `--mode live` serves the connectors; any other mode serves the stand-ins. */
export default defineConfig(({command, mode}) => {
  const entryName = mode === 'live' ? 'live' : 'standIns';
  const define = {global: 'globalThis', __DEV__: String(command === 'serve')};
  return {
    root: `${PROJECT_ROOT}dev/browser/${entryName}`,
    cacheDir: `${PROJECT_ROOT}node_modules/.vite/${entryName}`,
    plugins: [workletsPlugin],
    define,
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      exclude: ['onnxruntime-web'],
      rolldownOptions: {
        plugins: [workletsPlugin],
        moduleTypes: MODULE_TYPES,
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    worker: {format: 'es'},
    build: {
      outDir: `${PROJECT_ROOT}dist/browser/${entryName}`,
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {moduleTypes: MODULE_TYPES},
    },
    server: {
      host: '127.0.0.1',
      // Separate origins keep the stand-ins' data apart from live data.
      port: mode === 'live' ? 5180 : 5173,
      open: true,
      // Cross-origin isolation lets ONNX Runtime use threads.
      headers: {
        'Cross-Origin-Opener-Policy': 'same-origin',
        'Cross-Origin-Embedder-Policy': 'credentialless',
      },
    },
    preview: {open: false},
    envPrefix: 'CUELIGHT_',
  };
});

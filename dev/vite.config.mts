import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const webFirstExtensions = [
  ...extensions.map(end => `.web${end}`),
  ...extensions,
];

/** Globals that Metro gives to React Native code. */
const define = {
  global: 'globalThis',
  __DEV__: 'true',
  'process.env.JEST_WORKER_ID': 'undefined',
};

const workletPackages =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|victory-native|@gorhom|@shopify)\/.*\.js$/;

/** Reanimated learns what an animation depends on from its Babel plugin. */
function worklets(filter: {id: RegExp; code?: RegExp}): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter,
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          retainLines: true,
          parserOpts: {plugins: ['jsx']},
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return result?.code;
      },
    },
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 5173),
    strictPort: true,
  },
  define,
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: webFirstExtensions,
  },
  oxc: {jsx: {runtime: 'automatic'}},
  plugins: [
    worklets({
      id: /\/src\/.*\.tsx?$/,
      code: /react-native-(reanimated|gesture-handler)|worklet/,
    }),
  ],
  optimizeDeps: {
    rolldownOptions: {
      // Libraries name React Native's inner files in branches that only phones take.
      external: [/^react-native\//],
      moduleTypes: {'.js': 'jsx', '.ttf': 'dataurl', '.png': 'dataurl'},
      resolve: {extensions: webFirstExtensions},
      transform: {define},
      plugins: [worklets({id: workletPackages})],
    },
  },
});

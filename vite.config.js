// Builds the same screens for the browser, through react-native-web.
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));

// React Native libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'};
const extensions = [
  '.web.js',
  '.web.jsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];

const mayHoldWorklets = (filename, code) =>
  /\.jsx?$/.test(filename) &&
  !/node_modules\/(?!react-native-)/.test(filename) &&
  /worklet|reanimated|Gesture\./.test(code);

const worklets = {
  name: 'worklets',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    if (!mayHoldWorklets(filename, source)) {
      return null;
    }
    const {code, map} = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return {code, map};
  },
};

export default defineConfig(({mode}) => ({
  root: here('desktop/web'),
  plugins: [worklets],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  build: {
    outDir: here('dist/web'),
    emptyOutDir: true,
    // The page comes from this machine, so one large file costs nothing.
    chunkSizeWarningLimit: 8000,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      onwarn: (warning, report) =>
        warning.code === 'MODULE_LEVEL_DIRECTIVE' || report(warning),
    },
  },
}));

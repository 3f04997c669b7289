import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
// Several React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
const WORKLET_IMPORT = /from 'react-native-(reanimated|worklets|gesture-handler)'/;

/** Applies the Babel plugin that Metro applies, which captures each worklet's closure. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, filename) {
      const isExcluded = filename.includes('/node_modules/') && !filename.includes('/@gorhom/bottom-sheet/');
      if (isExcluded || !WORKLET_IMPORT.test(source)) {
        return null;
      }
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  };
}

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    minify: false,
    emptyOutDir: true,
    outDir: '../build/preview',
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  server: { port: 5173, strictPort: true },
}));

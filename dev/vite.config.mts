import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their own `.web` files. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_LIBRARIES = /node_modules\/react-native-(gesture-handler|keyboard-controller|reanimated|worklets)\//;

/** Without the worklets plugin, animations silently never run. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isCandidate = /\.(js|tsx?)$/.test(id) && (!id.includes('node_modules') || WORKLET_LIBRARIES.test(id));
    if (!isCandidate || !/worklet|useAnimated|useDerivedValue/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [workletsPlugin],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { plugins: [workletsPlugin], resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    build: { outDir: '../out/preview', emptyOutDir: true, assetsInlineLimit: 0, chunkSizeWarningLimit: 4000 },
  };
});

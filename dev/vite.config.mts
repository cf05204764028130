import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath, type Plugin } from 'vite';

/** Libraries ship their own `.web` files. The app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const SOURCE_DIRECTORY = normalizePath(fileURLToPath(new URL('../src/', import.meta.url)));
const WORKLET_LIBRARIES = /node_modules\/react-native-(gesture-handler|keyboard-controller|reanimated|worklets)\//;

/** Runs the two plugins of babel.config.js that change behaviour. Without the second, animations silently never run. */
const babelPlugin: Plugin = {
  name: 'babel',
  enforce: 'pre',
  async transform(code, id) {
    const isAppCode = id.startsWith(SOURCE_DIRECTORY);
    const isWorkletLibraryCode = WORKLET_LIBRARIES.test(id) && /worklet|useAnimated|useDerivedValue/.test(code);
    if (!/\.(js|tsx?)$/.test(id) || !(isAppCode || isWorkletLibraryCode)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: [...(isAppCode ? ['babel-plugin-react-compiler'] : []), 'react-native-worklets/plugin'],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [babelPlugin],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { plugins: [babelPlugin], resolve: { extensions: EXTENSIONS }, transform: { define } },
    },
    build: { outDir: '../out/preview', emptyOutDir: true, assetsInlineLimit: 0, chunkSizeWarningLimit: 4000 },
  };
});

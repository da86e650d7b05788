import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
/** Libraries ship their own `.web.*` files, which must win over the phone's. */
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const GLOBALS = { global: 'globalThis', __DEV__: 'true' };

/** Reanimated finds the shared values that a callback reads through this Babel plugin. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|worklets|gesture-handler)|['"]worklet['"]/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          cwd: REPOSITORY_DIRECTORY,
          filename: id,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** Servers that share a cache directory delete each other's bundled dependencies. */
function separateCacheByPort(): Plugin {
  return {
    name: 'separate-cache-by-port',
    config: config => ({
      cacheDir: `${REPOSITORY_DIRECTORY}/node_modules/.vite/port-${config.server?.port}`,
    }),
  };
}

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  appType: 'mpa',
  // LiteRT loads its runtime by file name from one directory.
  publicDir: `${REPOSITORY_DIRECTORY}/node_modules/@litertjs/core/wasm`,
  plugins: [compileWorklets(), separateCacheByPort()],
  define: GLOBALS,
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    // The dependency scan cannot see this import, and a late discovery reloads the page.
    include: ['react/jsx-dev-runtime'],
    rolldownOptions: {
      // Skia requires this lazily, for Metro's numeric assets. The app passes it none.
      external: ['react-native/Libraries/Image/AssetRegistry'],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
      transform: { define: GLOBALS },
    },
  },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    hmr: process.env.PREVIEW_HMR !== 'off',
    fs: { allow: [REPOSITORY_DIRECTORY] },
  },
});

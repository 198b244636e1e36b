import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: here('web'),
  base: '/app/',
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [
      ...extensions.map(end => `.web${end}`),
      ...extensions,
      '.json',
    ],
  },
  build: {
    outDir: here('../dist/app'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    // React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
    },
  },
});

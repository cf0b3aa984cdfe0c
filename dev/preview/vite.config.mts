import { defineConfig } from 'vite';

// Libraries publish `.web.js` variants, and JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    assetsInlineLimit: 0,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map(
        fileName => `${import.meta.dirname}/${fileName}`,
      ),
      moduleTypes,
    },
  },
});

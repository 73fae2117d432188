import path from 'node:path';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {createPdfPrinterPlugin} from './vite/pdfPrinterPlugin.mts';
import {createServerPlugin} from './vite/serverPlugin.mts';
import {createWorkletsPlugin} from './vite/workletsPlugin.mts';

const projectRoot = path.resolve(import.meta.dirname, '..');
/** `.web.*` comes first for the libraries' own web implementations. The app has none. */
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
/** React Native libraries publish JSX in `.js` files. */
const moduleTypes = {'.js': 'jsx'} as const;
const listenOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 5173),
  strictPort: true,
};

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: path.join(projectRoot, 'dev/browser'),
    cacheDir: path.join(projectRoot, '.cache/vite'),
    plugins: [
      createPdfPrinterPlugin(),
      createServerPlugin(),
      createWorkletsPlugin(),
      react({jsxImportSource: 'nativewind'}),
    ],
    define,
    resolve: {
      extensions,
      alias: {
        'react-native': 'react-native-web',
        '@contract': path.join(projectRoot, 'contract'),
        '@': path.join(projectRoot, 'src'),
      },
    },
    css: {postcss: {plugins: [tailwindcss()]}},
    optimizeDeps: {
      extensions: ['.jsx'],
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define, jsx: {importSource: 'nativewind'}},
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: path.join(projectRoot, '.cache/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {moduleTypes},
    },
    server: listenOptions,
    preview: listenOptions,
  };
});

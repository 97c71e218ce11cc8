import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';

// React Native libraries keep their browser code in `.web` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// As old as pdf.js allows, since tills are seldom new.
const OLDEST_BROWSERS = ['chrome103', 'edge103', 'firefox115', 'safari16.4'];

const SERVER_PATHS = /^\/(v1|buyer|healthz|metrics|docs|openapi\.json|dev)([/?]|$)/;

// A window takes a new version when it next loads, which src/device/web/updates.ts offers.
const installable = VitePWA({
  registerType: 'autoUpdate',
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    name: '電子發票 E-Invoice',
    short_name: '電子發票',
    description: '用自己的伺服器與 Turnkey 開立電子發票',
    lang: 'zh-Hant-TW',
    theme_color: '#FFFFFF',
    background_color: '#FFFFFF',
    icons: [
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['**/*.{html,js,mjs,wasm,svg,png,pdf}'],
    // A shop's devices have no use for demo mode's papers.
    globIgnores: ['assets/*-{pdf,png}-*.js'],
    navigateFallbackDenylist: [SERVER_PATHS],
    skipWaiting: true,
    clientsClaim: true,
  },
});

export default defineConfig({
  root: join(import.meta.dirname, 'web'),
  plugins: [react(), installable, compression({ include: /\.(html|m?js|wasm|svg)$/ })],
  define: { global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    target: OLDEST_BROWSERS,
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 900,
    rolldownOptions: {
      // Otherwise all that these folders' index.ts name is loaded at the start, used or not.
      treeshake: {
        moduleSideEffects: [{ test: /app[\\/]src[\\/](ui|i18n)[\\/]/, sideEffects: false }],
      },
    },
  },
});

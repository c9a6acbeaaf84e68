import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import product from '../package.json' with { type: 'json' };

const server = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  define: { 'import.meta.env.VITE_APP_VERSION': JSON.stringify(product.version) },
  server: { proxy: { '/api': server, '/app/': server } },
  // Nothing is inlined as a data: address, which the content security policy would have to allow.
  build: { outDir: '../dist/web', emptyOutDir: true, assetsInlineLimit: 0 },
});

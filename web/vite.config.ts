import react from '@vitejs/plugin-react';
import { defineConfig, runnerImport, type Plugin } from 'vite';
import product from '../package.json' with { type: 'json' };

const server = `http://127.0.0.1:${process.env.PORT ?? 3000}`;

/** Runs a module during the build, and ships only the data that it exports. */
function asData(file: string): Plugin {
  return {
    name: 'as-data',
    apply: 'build',
    async load(id) {
      if (!id.endsWith(file)) return null;
      const { module } = await runnerImport<object>(id, {
        environments: { inline: { resolve: { noExternal: ['@waste/core'] } } },
      });
      return Object.entries(module)
        .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`)
        .join('\n');
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react(), asData('frontend/src/api/calls.ts')],
  define: { 'import.meta.env.VITE_APP_VERSION': JSON.stringify(product.version) },
  server: { proxy: { '/api': server, '/app/': server } },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // Nothing is inlined as a data: address, which the content security policy would have to allow.
    assetsInlineLimit: 0,
    // What every page needs goes in one file, which compresses better than many. bench/site.ts holds it to its budget.
    chunkSizeWarningLimit: 750,
    rolldownOptions: { output: { codeSplitting: { groups: [{ name: 'start', tags: ['$initial'] }] } } },
  },
});

// Adds a service worker to the browser build, so that the app opens with no network.
// Usage: node client/serviceWorker.mjs <folder of the build>
import path from 'node:path';
import { generateSW } from 'workbox-build';

const folder = path.resolve(process.argv[2]);

const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // Expo keeps the icon font under assets/node_modules, which Workbox leaves out by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  swDest: path.join(folder, 'sw.js'),
  navigateFallback: 'index.html',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
  // A new release waits until the old one is closed, so that an open form keeps the files that it needs.
  clientsClaim: true,
});

if (warnings.length > 0) throw new Error(warnings.join('\n'));

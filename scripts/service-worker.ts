import { join } from 'node:path';

/** Gives a web build the worker that keeps it on the device, and replaces it with the next. */
export async function writeServiceWorker(folder: string): Promise<void> {
  // It takes a second to load, and a start with a build in hand has no use for it.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,ttf,ico,webmanifest}', 'icons/*'],
    globIgnores: ['**/sentry-*.js'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // Workbox only warns of a file that it leaves out, and the app would then not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

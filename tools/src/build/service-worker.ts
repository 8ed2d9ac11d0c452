import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Above the largest script. Workbox leaves out any larger file, with a warning. */
const LARGEST_FILE_BYTES = 8_000_000;

/** Writes `sw.js`, which keeps every file of the build in `folder` and answers each page from them. */
export async function writeServiceWorker(folder: string) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', 'sw.js'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    // These are named after their content, so the browser's copy from the first visit will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health/],
    // The first visit may already lose its connection. A later version waits to be let in.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(`The app would not start offline.\n${warnings.join('\n')}`);
}

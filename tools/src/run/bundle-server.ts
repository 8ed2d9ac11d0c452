import { build } from 'esbuild';

const PREAMBLE = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** A server as one file, with the locked version of every library but the native one. */
export async function bundleServer(entry: string, outfile: string) {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3'],
    banner: { js: PREAMBLE },
  });
}

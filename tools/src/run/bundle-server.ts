import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../paths';

const PREAMBLE = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** The server's command as one file, with the locked version of every library but the native one. */
export async function bundleServer(folder: string) {
  const outfile = join(folder, 'cli.js');
  await build({
    entryPoints: [join(ROOT, 'server/src/command/main.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3'],
    banner: { js: PREAMBLE },
  });
  return outfile;
}

import { dirname, join, parse } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../paths';

const REPORT_PROCESS = join(ROOT, 'server/src/reports/isolation/report-process.ts');

const PREAMBLE = `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** A server as one `.js` file and its report process beside it, with the locked version of every library but the native one. */
export async function bundleServer(entry: string, outfile: string) {
  await build({
    entryPoints: { [parse(outfile).name]: entry, [parse(REPORT_PROCESS).name]: REPORT_PROCESS },
    outdir: dirname(outfile),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3'],
    banner: { js: PREAMBLE },
  });
}

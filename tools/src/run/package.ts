import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildWeb } from '../build/web';
import { runCommand } from '../command';
import { ROOT } from '../paths';
import { bundleServer } from './bundle-server';

const DIST = join(ROOT, 'dist');

await runCommand(async () => {
  rmSync(DIST, { recursive: true, force: true });
  await bundleServer(join(ROOT, 'server/src/command/main.ts'), join(DIST, 'cli.js'));
  cpSync(await buildWeb(), join(DIST, 'web'), { recursive: true });
});

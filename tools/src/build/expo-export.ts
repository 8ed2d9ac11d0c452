import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../paths';

/** Runs `expo export` without the network, and shows its output only if it fails. */
export function expoExport(outputDir: string, options: readonly string[]) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  // The default leaves a core idle, which on two cores is half of them.
  const workers = String(availableParallelism());
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [cli, 'export', '--output-dir', outputDir, '--max-workers', workers, ...options],
    {
      cwd: join(ROOT, 'mobile'),
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      encoding: 'utf8',
    },
  );
  if (status !== 0) throw new Error(`The app could not be built.\n${stdout}${stderr}`);
}

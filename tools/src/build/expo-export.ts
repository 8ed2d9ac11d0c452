import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from '../paths';

/** Runs `expo export` without the network, and shows its output only if it fails. */
export function expoExport(outputDir: string, options: readonly string[]) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [cli, 'export', '--output-dir', outputDir, ...options],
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

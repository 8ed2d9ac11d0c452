import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runServer } from '@tracker/server/command/run';
import { localSettings } from '@tracker/server/command/settings';
import { runCommand } from '../command';
import { ROOT } from '../paths';

const printCode = async (email: string, code: string) =>
  console.log(`\nSign-in code for ${email}: ${code}\n`);

/** The app takes the backend's host from Expo, so it needs to be told only the port. */
function startExpo(apiPort: string) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const options = process.argv.slice(2);
  // With expo-dev-client installed, Expo would take a debug build for granted.
  if (!options.includes('--dev-client')) options.push('--go');
  return spawn(process.execPath, [cli, 'start', ...options], {
    cwd: join(ROOT, 'mobile'),
    env: { ...process.env, API_PORT: apiPort, EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

await runCommand(async () => {
  // The whole network can reach this server, so it takes random codes, not the local one.
  const server = await runServer({
    ...localSettings(process.env, join(ROOT, '.data/phone')),
    access: { mode: 'hosted', sendCode: printCode },
    host: '0.0.0.0',
  });
  const { port } = new URL(server.url);
  console.log(`The backend listens on port ${port}. Sign-in codes will be printed here.`);

  const expo = startExpo(port);
  process.once('SIGTERM', () => expo.kill());
  const [status] = await once(expo, 'exit');
  await server.close();
  process.exitCode = status ?? 0;
});

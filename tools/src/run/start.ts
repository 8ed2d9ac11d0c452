import { join } from 'node:path';
import { localGreeting, runServer } from '@tracker/server/command/run';
import { localSettings } from '@tracker/server/command/settings';
import { buildWeb } from '../build/web';
import { runCommand } from '../command';
import { ROOT } from '../paths';

await runCommand(async () => {
  const settings = localSettings(process.env, join(ROOT, '.data/local'));
  const { url } = await runServer(settings, await buildWeb());
  console.log(localGreeting(url));
});

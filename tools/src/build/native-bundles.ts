import { join } from 'node:path';
import { runCommand } from '../command';
import { ROOT } from '../paths';
import { expoExport } from './expo-export';

// No phone runs in the tests, but bundling for both catches imports that only the web accepts.
await runCommand(() => {
  expoExport(join(ROOT, 'mobile/dist/native'), [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--no-minify',
  ]);
  console.log('The iOS and Android bundles were exported.');
});

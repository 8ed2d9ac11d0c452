import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@tracker/domain/calendar';
import { ROOT } from '../paths';
import { expoExport } from './expo-export';
import { writeServiceWorker } from './service-worker';

const BUILDS = join(ROOT, 'mobile/dist/web');
const SOURCE_FOLDERS = ['domain/src', 'client/src', 'mobile/src', 'mobile/assets', 'mobile/public'];
const SOURCE_FILES = [
  'package-lock.json',
  'mobile/app.config.ts',
  'mobile/metro.config.js',
  'tools/src/build/service-worker.ts',
];

function fingerprintOfSources() {
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' }).map((file) =>
      join(folder, file),
    ),
  );
  const hash = createHash('sha256');
  for (const file of [...SOURCE_FILES, ...inFolders]
    .filter((path) => !path.includes('.test.'))
    .sort()) {
    const stats = statSync(join(ROOT, file));
    if (stats.isFile()) hash.update(`${file} ${stats.mtimeMs} ${stats.size}\n`);
  }
  return hash.digest('hex').slice(0, 16);
}

/** Recent builds stay, because a running server may still be serving one. */
function removeOldBuilds() {
  for (const build of readdirSync(BUILDS).map((name) => join(BUILDS, name))) {
    if (statSync(build).mtimeMs < Date.now() - DAY_MS)
      rmSync(build, { recursive: true, force: true });
  }
}

/** The folder that holds the web app as the sources now stand, built if it is not there yet. */
export async function buildWeb() {
  const build = join(BUILDS, fingerprintOfSources());
  if (existsSync(build)) return build;

  console.error('Building the app…');
  mkdirSync(BUILDS, { recursive: true });
  removeOldBuilds();
  // Built aside and then renamed, so that an interrupted build is never taken for a whole one.
  const draft = mkdtempSync(join(BUILDS, 'draft-'));
  expoExport(draft, ['--platform', 'web']);
  await writeServiceWorker(draft);
  if (!existsSync(build)) renameSync(draft, build);
  return build;
}

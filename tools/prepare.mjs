// npm runs `prepare` on every install. Only an install from a git URL, where this folder is
// another project's dependency, needs the slow build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const project = realpathSync(process.env.npm_config_local_prefix ?? '.');
if (project !== process.cwd()) execSync('npm run build', { stdio: 'inherit' });

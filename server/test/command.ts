import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const MAIN = fileURLToPath(new URL('../src/command/main.ts', import.meta.url));

/** Runs the real command in a process of its own, with only the given settings. */
function launch(args: string[], settings: object) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  const exit = once(child, 'exit').then(([status]) => status);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exit;
  });
  return { child, exit, errors: text(child.stderr) };
}

export async function runToEnd(args: string[], settings = {}) {
  const { exit, errors } = launch(args, settings);
  return { status: await exit, errors: await errors };
}

export async function runUntilListening(command: string, settings: object) {
  const { child, exit, errors } = launch([command], settings);
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/http:\/\/[\d.:]+/)?.[0];
    if (!url) continue;
    child.stdout.resume();
    return { child, exit, url };
  }
  throw new Error(await errors);
}

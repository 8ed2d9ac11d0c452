import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { dirname, extname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Assignment, Reply, Request } from './messages';

/** The bundle has its report process beside it, as this file has. */
const EXTENSION = extname(import.meta.url);
const SCRIPT = fileURLToPath(new URL(`report-process${EXTENSION}`, import.meta.url));
const LOADER = EXTENSION === '.ts' ? ['--import', 'tsx'] : [];

/** Reports take turns in one process. Behind one that takes longer than this, the next gets its own. */
const PATIENCE_MS = 3000;
const IDLE_MS = 30_000;

/** A process that never keeps the server alive, and ends when the server does. */
function start(heapMb: number) {
  const child = fork(SCRIPT, {
    cwd: dirname(SCRIPT),
    execArgv: [...LOADER, `--max-old-space-size=${heapMb}`, '--max-semi-space-size=4'],
    // What it would print as it dies could quote a record.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  child.unref();
  child.channel?.unref();
  // Whoever is waiting for a reply hears of it. Unheard, the event would end the server.
  return child.on('error', () => undefined);
}

async function ask(child: ChildProcess, request: Request, signal: AbortSignal) {
  signal.throwIfAborted();
  child.send(request);
  const [reply] = (await once(child, 'message', { signal }).catch((error: unknown) => {
    throw signal.reason ?? error;
  })) as [Reply];
  return reply;
}

interface Task {
  pages: AsyncIterable<string[]>;
  assignment: Assignment;
  /** Aborted when the server stops. */
  closing: AbortSignal;
}

/** Rejects when time is up, the process dies or the server stops, and the process is then killed. */
async function runIn(child: ChildProcess, { pages, assignment, closing }: Task) {
  const attempt = new AbortController();
  const cutOff = (code: string) => () =>
    attempt.abort(Object.assign(new Error('The report was cut off'), { code }));
  const [onClosing, onExit] = [cutOff('SERVER_CLOSING'), cutOff('REPORT_PROCESS_DIED')];
  const timer = setTimeout(cutOff('REPORT_TIMED_OUT'), assignment.timeoutMs);
  closing.addEventListener('abort', onClosing);
  child.on('exit', onExit);
  try {
    for await (const bodies of pages) await ask(child, { bodies }, attempt.signal);
    return await ask(child, { assignment }, attempt.signal);
  } catch (error) {
    child.kill('SIGKILL');
    throw error;
  } finally {
    clearTimeout(timer);
    closing.removeEventListener('abort', onClosing);
    child.off('exit', onExit);
  }
}

/**
 * Writes reports where a runaway harms no one else. It takes processes, because a worker thread that
 * passes its memory limit in one large step ends the whole server.
 */
export function reportPool(heapMb: number) {
  const idle = new Map<ChildProcess, NodeJS.Timeout>();
  let turn: Promise<unknown> = Promise.resolve();

  function withdraw(child: ChildProcess) {
    clearTimeout(idle.get(child));
    idle.delete(child);
    return child;
  }

  async function run(task: Task) {
    task.closing.throwIfAborted();
    // The one used last, so that the others run out their idle time.
    const latest = [...idle.keys()].at(-1);
    const child = latest ? withdraw(latest) : start(heapMb);
    if (!latest) child.once('exit', () => withdraw(child));
    const { outcome, failure } = await runIn(child, task);
    idle.set(child, setTimeout(() => withdraw(child).kill(), IDLE_MS).unref());
    if (!outcome) throw Object.assign(new Error(), failure);
    return outcome;
  }

  return function write(task: Task) {
    const done = turn.then(() => run(task));
    turn = turn.then(() =>
      Promise.race([Promise.allSettled([done]), sleep(PATIENCE_MS, undefined, { ref: false })]),
    );
    return done;
  };
}

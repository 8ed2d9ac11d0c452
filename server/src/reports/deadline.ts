/**
 * Gives `work` a signal that aborts after `ms`, or when the server closes. On Node 20,
 * `AbortSignal.any` would keep every signal that it joins to the long-lived one.
 */
export async function withDeadline<Result>(
  closing: AbortSignal,
  ms: number,
  work: (signal: AbortSignal) => Promise<Result>,
) {
  closing.throwIfAborted();
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  const timer = setTimeout(abort, ms);
  closing.addEventListener('abort', abort);
  try {
    return await work(attempt.signal);
  } finally {
    clearTimeout(timer);
    closing.removeEventListener('abort', abort);
  }
}

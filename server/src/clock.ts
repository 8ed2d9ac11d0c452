export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Jumps to that time and runs on from there. */
  set(at: number): void;
}

export function createClock(source: () => number = Date.now): Clock {
  let offset = 0;
  return {
    now: () => source() + offset,
    set(at) {
      offset = at - source();
    },
  };
}

export const DEVICE_KEY = 'device';

/** Where one account's values are stored. Those that end in a slash are prefixes. */
export function keysOf(userId: string) {
  const all = `account/${userId}/`;
  return {
    all,
    head: `${all}head`,
    shards: `${all}shard/`,
    journal: `${all}journal/`,
    outlines: `${all}outlines/`,
    damaged: `${all}damaged/`,
  };
}

export type Keys = ReturnType<typeof keysOf>;

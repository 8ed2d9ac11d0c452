import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');

/** A path as it was typed: npm runs its scripts in the root, wherever it was called. */
export const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

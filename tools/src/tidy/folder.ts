import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { typedPath } from '../paths';

/** The CSV files of a folder that was named on the command line, each under its log's name. */
export function logFilesIn(typed: string) {
  const folder = typedPath(typed);
  const files = readdirSync(folder).filter((file) => /\.csv$/i.test(file));
  if (!files.length) throw new Error(`${folder} holds no CSV files.`);
  return files.sort().map((file) => ({ name: parse(file).name, path: join(folder, file) }));
}

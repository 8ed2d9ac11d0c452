import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { runCommand } from '../command';
import { typedPath } from '../paths';
import { rehearse, script } from './script';

await runCommand(async () => {
  const [file] = process.argv.slice(2);
  if (!file) throw new Error('Usage: npm run rehearse -- FILE');
  const text = new TextDecoder().decode(await readFile(typedPath(file)));
  const { data, error } = script.safeParse(JSON.parse(text));
  if (error) throw new Error(z.prettifyError(error));
  console.log(JSON.stringify(rehearse(data)));
});

import { buildWeb } from '../../tools/src/build/web';

export default async function buildApp() {
  process.env.WEB_ROOT ??= await buildWeb();
}

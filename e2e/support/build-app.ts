import { buildWeb } from '../../tools/src/build/web';

export default function buildApp() {
  process.env.WEB_ROOT ??= buildWeb();
}

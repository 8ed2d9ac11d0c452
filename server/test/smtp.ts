import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback. It offers STARTTLS with the library's self-signed certificate. */
export async function startSmtp(options = {}) {
  const inbox = [];
  const smtp = new SMTPServer({
    logger: false,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope, secure }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.push({ from: envelope.mailFrom.address, to, secure, message: await text(stream) });
      done();
    },
    ...options,
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));

  const strictUrl = `smtp://tracker:p%40ss@127.0.0.1:${smtp.server.address().port}`;
  return { inbox, strictUrl, url: `${strictUrl}?tls.rejectUnauthorized=false` };
}

export const codeIn = ({ message }) => message.match(/Enter (\d{6})/)[1];

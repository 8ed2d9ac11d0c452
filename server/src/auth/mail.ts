import { createTransport } from 'nodemailer';
import type { SendCode } from '../context';
import { CODE_MINUTES } from './codes';

const TIMEOUT_MS = '10000';

/** Nodemailer reads its options from the URL's query, where the host's own come last and win. */
const DEFAULTS = {
  // Otherwise anyone on the path could strip STARTTLS and read the password and the codes.
  requireTLS: 'true',
  connectionTimeout: TIMEOUT_MS,
  greetingTimeout: TIMEOUT_MS,
  socketTimeout: TIMEOUT_MS,
};

/** `smtpUrl` is `smtps://` for TLS from the start, or `smtp://` for STARTTLS. */
export function codeMailer(smtpUrl: string, from: string): SendCode {
  const url = new URL(smtpUrl);
  url.search = String(
    new URLSearchParams({ ...DEFAULTS, ...Object.fromEntries(url.searchParams) }),
  );
  const transport = createTransport(url.href);
  return async (address, code) => {
    await transport.sendMail({
      from,
      to: { name: '', address },
      subject: `Your sign-in code is ${code}`,
      text:
        `Enter ${code} in the app to sign in. It works once, for ${CODE_MINUTES} minutes.\n\n` +
        'If you did not ask for it, you can ignore this message.\n',
    });
  };
}

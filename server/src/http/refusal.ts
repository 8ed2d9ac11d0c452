import type { ErrorResponse } from '@tracker/domain/schema/sync';
import type { z } from 'zod';

/** An answer that the caller is meant to read. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly headers: Record<string, string | number> = {},
    readonly code?: ErrorResponse['code'],
  ) {
    super(message);
  }
}

const CHALLENGE = { 'www-authenticate': 'Bearer' };

export const signedOut = () => new Refusal(401, 'Sign in again', CHALLENGE);

export const accountDeleted = () =>
  new Refusal(401, 'This account was deleted', CHALLENGE, 'accountDeleted');

const firstMessageOf = ({ issues: [issue] }: z.ZodError) => issue?.message ?? 'Invalid';

export function parseOrRefuse<Output>(schema: z.ZodType<Output>, input: unknown) {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal(400, firstMessageOf(parsed.error));
  return parsed.data;
}

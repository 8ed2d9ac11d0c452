/** An error for the crash reporter. It names only the cause's kind, whose text may quote data. */
export const faultOf = (what: string, cause: unknown) =>
  new Error(`${what} (${cause instanceof Error ? cause.name : typeof cause})`);

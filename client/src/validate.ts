import { readable } from '@tracker/domain/schema/readable';
import { isTombstone, recordSchemas, type Change } from '@tracker/domain/schema/records';
import { upgraded } from '@tracker/domain/schema/upgrade';

export class InvalidChange extends Error {
  constructor(
    /** The record's type and the field, such as `set.reps`. */
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** The parsed copy is not used, since it lacks the fields that only a newer version knows. */
export function validate(written: Change) {
  const change = readable(written);
  // A backup may hold a type or a word that only a newer version knows.
  if (isTombstone(change) || !Object.hasOwn(recordSchemas, change.type)) return;
  const issue = recordSchemas[change.type].safeParse(upgraded(change)).error?.issues[0];
  if (issue) throw new InvalidChange([change.type, ...issue.path].join('.'), issue.message);
}

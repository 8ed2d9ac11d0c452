/** `Oats and 2 more`, for names that are too long for a list, or hold commas of their own. */
export const firstAndMore = ([first, ...others]: readonly string[]) =>
  others.length ? `${first} and ${others.length} more` : first;

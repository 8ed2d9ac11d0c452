const FIRST_DELAY_MS = 1_000;
const LONGEST_DELAY_MS = 60_000;

/** Doubles with each failure. The random half keeps devices from returning all at once. */
export function backoffMs(failures: number, random: number) {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1));
  return Math.round((ceiling * (1 + random)) / 2);
}

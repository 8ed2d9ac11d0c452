/** Joins with no-break spaces what a line must not split, such as `102.5 kg × 5` and `± 6%`. */
export const unbroken = (text: string) =>
  text.replace(/\d (?:kg|lb|g|kcal|s|m|min)\b| × |± /g, (joint) => joint.replace(/ /g, '\u00a0'));

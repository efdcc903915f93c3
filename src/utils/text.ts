/** Displayed in place of a value that is unavailable. */
export const MISSING_VALUE = '—';

/** Formats a count with a regular English noun: "1 race", "2 races". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

import { format } from 'date-fns/format';

/** At up to 3 UTF-8 bytes per code unit, two parts keep a file name below the 255-byte limit. */
const MAX_PART_LENGTH = 32;

type FileNameParts = { athleteName: string; epochMs: number; title: string };

/** Keeps the letters and digits of any script, and joins their runs with hyphens. */
function sanitizePart(text: string): string {
  const words = text.slice(0, MAX_PART_LENGTH).match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  return words?.join('-') ?? '';
}

/** A file name without its extension: "Splitwater_Anna-Berg_2027-01-07_0730_1000-m-K1". */
export function buildReportBaseName({ athleteName, epochMs, title }: FileNameParts): string {
  const timestamp = format(epochMs, 'yyyy-MM-dd_HHmm');
  return ['Splitwater', sanitizePart(athleteName), timestamp, sanitizePart(title)]
    .filter((part) => part !== '')
    .join('_');
}

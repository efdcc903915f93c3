const MIN_TIME_MS = 30_000;
const MAX_TARGET_MS = 3_599_900;
const MAX_OFFICIAL_MS = 3_599_999;

// Minutes, an optional colon, two digits of seconds, and optional decimals.
const TIME_PATTERN = /^(?:(\d{1,3}):|(\d{0,2}))(\d\d)(?:[.,](\d*))?$/;
// A numeric keypad has no colon, so a point may separate minutes: 1.45.32 or 4.20. A single point
// does so only below 30 minutes, where the same digits read as seconds are below MIN_TIME_MS.
const DOTTED_MINUTES_PATTERN = /^(\d\d(?=[.,]\d\d[.,])|[0-2]?\d)[.,](?=\d\d(?:[.,]|$))/;

/** `timeMs` is null for empty text. `error` is shown to the user. */
type TimeEntry =
  { timeMs: number | null; error?: undefined } | { timeMs?: undefined; error: string };

type TimeFormat = {
  maxDecimalCount: number;
  maxMs: number;
  formatError: string;
  rangeError: string;
};

function parseTimeEntry(text: string, format: TimeFormat): TimeEntry {
  // NFKC converts the full-width digits and colon of East Asian keyboards.
  const normalizedText = text.normalize('NFKC').trim().replace(DOTTED_MINUTES_PATTERN, '$1:');
  if (normalizedText === '') return { timeMs: null };

  const match = TIME_PATTERN.exec(normalizedText);
  if (!match) return { error: format.formatError };
  const [, minutesBeforeColon, leadingDigits, seconds, decimals = ''] = match;
  if (Number(seconds) >= 60 || decimals.replace(/0+$/, '').length > format.maxDecimalCount) {
    return { error: format.formatError };
  }

  const minutes = Number(minutesBeforeColon ?? leadingDigits);
  const timeMs = minutes * 60_000 + Math.round(Number(`${seconds}.${decimals}`) * 1000);
  return timeMs < MIN_TIME_MS || timeMs > format.maxMs ? { error: format.rangeError } : { timeMs };
}

/** Accepts "4:20", "04:20.0", "4:20,5", and digits without the colon: "420" is 4:20. */
export function parseTargetTime(text: string): TimeEntry {
  return parseTimeEntry(text, {
    maxDecimalCount: 1,
    maxMs: MAX_TARGET_MS,
    formatError: 'Use mm:ss.t, like 4:20.5, or just 420 for 4:20.',
    rangeError: 'The target must be between 0:30.0 and 59:59.9.',
  });
}

/** Accepts the formats of `parseTargetTime`, with up to three decimals. */
export function parseOfficialTime(text: string): TimeEntry {
  return parseTimeEntry(text, {
    maxDecimalCount: 3,
    maxMs: MAX_OFFICIAL_MS,
    formatError: 'Use mm:ss with up to three decimals, like 4:16.825 or 416.825.',
    rangeError: 'The time must be between 0:30.0 and 59:59.999.',
  });
}

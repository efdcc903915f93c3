import { roundToDecimals } from '../../../utils/math';
import {
  calculateSpeedMps,
  formatSpeed,
  PACE_DISTANCE_M,
  UNITS_PER_MPS,
  type SpeedUnits,
} from '../../../utils/speed';
import { parseTargetTime } from '../../race/timeEntry';

// The digit counts are bounded, so that no entry converts to Infinity.
const INTEGER_PATTERN = /^\d{1,9}$/;
const DECIMAL_PATTERN = /^(\d{1,9}([.,]\d*)?|[.,]\d+)$/;
const DURATION_PATTERN = /^\d{1,9}(:[0-5]\d){0,2}$/;

/** Trims the text, and converts the full-width digits and colon of East Asian keyboards. */
function normalizeEntry(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Returns undefined unless `text` is a run of digits. */
export function parseInteger(text: string): number | undefined {
  const entry = normalizeEntry(text);
  return INTEGER_PATTERN.test(entry) ? Number(entry) : undefined;
}

/** Accepts "90", "1:30" and "1:00:00". Returns undefined for any other format. */
export function parseDurationSeconds(text: string): number | undefined {
  const entry = normalizeEntry(text);
  if (!DURATION_PATTERN.test(entry)) return undefined;
  return entry.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

/**
 * Accepts "14.4" and "14,4", or for `per500` the formats of a target time. Returns undefined for
 * any other format.
 */
export function parseSpeedMps(text: string, units: SpeedUnits): number | undefined {
  if (units === 'per500') {
    const { timeMs } = parseTargetTime(text);
    return timeMs ? calculateSpeedMps(PACE_DISTANCE_M, timeMs) : undefined;
  }
  const entry = normalizeEntry(text);
  if (!DECIMAL_PATTERN.test(entry)) return undefined;
  return Number(entry.replace(',', '.')) / UNITS_PER_MPS[units];
}

/** Keeps two decimals, so that a speed typed as "4.25" is shown as typed. */
export function formatSpeedEntry(speedMps: number | null, units: SpeedUnits): string {
  if (speedMps === null) return '';
  if (units === 'per500') return formatSpeed(speedMps, units);
  return String(roundToDecimals(speedMps * UNITS_PER_MPS[units], 2));
}

import { formatCount } from './text';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatMinutesAndSeconds(durationMs: number, decimalCount: number): string {
  const resolutionMs = 10 ** (3 - decimalCount);
  const roundedMs = Math.round(durationMs / resolutionMs) * resolutionMs;
  const seconds = ((roundedMs % 60_000) / 1000).toFixed(decimalCount);
  return `${Math.floor(roundedMs / 60_000)}:${seconds.padStart(3 + decimalCount, '0')}`;
}

/** Rounds to a tenth of a second, with halves away from zero. */
export function roundToTenthMs(durationMs: number): number {
  const magnitudeMs = Math.round(Math.abs(durationMs) / 100) * 100;
  return durationMs < 0 && magnitudeMs > 0 ? -magnitudeMs : magnitudeMs;
}

/** "4:10.0" */
export function formatRaceTime(durationMs: number): string {
  return formatMinutesAndSeconds(durationMs, 1);
}

/** Keeps up to three significant decimals: "4:10.0", "4:10.25", "4:10.257". */
export function formatExactTime(durationMs: number): string {
  return formatMinutesAndSeconds(durationMs, 3).replace(/0{1,2}$/, '');
}

/** Whole seconds: "2:05", "1:02:05". */
export function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** The absolute value in seconds: "3.2". */
export function formatSeconds(durationMs: number): string {
  return (Math.abs(roundToTenthMs(durationMs)) / 1000).toFixed(1);
}

/** "24.4" below one minute, otherwise "1:03.8". */
export function formatSplitTime(durationMs: number): string {
  return roundToTenthMs(durationMs) < 60_000
    ? formatSeconds(durationMs)
    : formatRaceTime(durationMs);
}

/** "−10.0", "+2.4" or "0.0". */
export function formatSignedSeconds(deltaMs: number): string {
  const roundedMs = roundToTenthMs(deltaMs);
  if (roundedMs === 0) return '0.0';
  return `${roundedMs < 0 ? '−' : '+'}${formatSeconds(roundedMs)}`;
}

/** To a tenth of a second, for speech: "24.4 seconds", "4 minutes 10 seconds", "2 minutes". */
export function formatSpokenDuration(durationMs: number): string {
  const roundedMs = Math.abs(roundToTenthMs(durationMs));
  const minutes = Math.floor(roundedMs / 60_000);
  const seconds = (roundedMs % 60_000) / 1000;
  if (minutes === 0) return formatCount(seconds, 'second');
  if (seconds === 0) return formatCount(minutes, 'minute');
  return `${formatCount(minutes, 'minute')} ${formatCount(seconds, 'second')}`;
}

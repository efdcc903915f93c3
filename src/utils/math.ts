export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns `from` at `fraction` 0 and `to` at `fraction` 1. */
export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

import { formatSpokenDistance } from '../../../utils/distance';
import { formatCount } from '../../../utils/text';
import { formatSpokenDuration, roundToTenthMs } from '../../../utils/time';
import type { PaceSource, Split } from '../types';

const SPOKEN_PACE_SOURCES: Record<PaceSource, string> = {
  projection: 'projected',
  forecast: 'forecast',
};

function formatSpokenDelta(deltaMs: number, resolutionMs: number): string {
  const seconds = (Math.round(Math.abs(deltaMs) / resolutionMs) * resolutionMs) / 1000;
  if (seconds === 0) return 'on target';
  return `${deltaMs < 0 ? 'ahead' : 'behind'} by ${formatCount(seconds, 'second')}`;
}

/** A prediction is spoken in whole seconds, because its tenths are noise. */
export function formatSpokenPace(
  predictedMs: number,
  targetMs: number | null,
  paceSource: PaceSource,
): string {
  return targetMs === null
    ? `${SPOKEN_PACE_SOURCES[paceSource]} ${formatSpokenDuration(Math.round(predictedMs / 1000) * 1000)}`
    : formatSpokenDelta(predictedMs - targetMs, 1000);
}

export function formatSpokenSplit({ atM, splitMs }: Split): string {
  return `${formatSpokenDistance(atM)}, split ${formatSpokenDuration(splitMs)}`;
}

export function formatSpokenFinish(finishedMs: number, targetMs: number | null): string {
  const result = `Finished in ${formatSpokenDuration(finishedMs)}`;
  if (targetMs === null) return result;
  return `${result}, ${formatSpokenDelta(roundToTenthMs(finishedMs) - targetMs, 100)}`;
}

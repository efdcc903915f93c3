import { formatSpokenDistance } from '../../../utils/distance';
import { formatSpokenDuration } from '../../../utils/time';
import { createTransition } from '../../recording/transition';
import type { Transition } from '../../recording/types';
import type { RaceConfig, RaceState } from './raceState';
import { selectPredictedMs } from './selectors';
import { formatSpokenPace, formatSpokenSplit } from './speech';

const FALLBACK_UPDATE_INTERVAL_M = 250;

/** Returns `updateEvery`, unless it is a distance that would give no update before the finish. */
export function resolveUpdateInterval({
  updateMode,
  updateEvery,
  distanceM,
}: Pick<RaceConfig, 'updateMode' | 'updateEvery' | 'distanceM'>): number {
  const isTooLong = updateMode === 'distance' && updateEvery >= distanceM;
  return isTooLong ? FALLBACK_UPDATE_INTERVAL_M : updateEvery;
}

/** Names the distance or time at which an update is due. */
function formatUpdateThreshold(state: RaceState, threshold: number, hasPace: boolean): string {
  if (state.config.updateMode === 'distance') return formatSpokenDistance(threshold);
  const time = formatSpokenDuration(threshold * 1000);
  return hasPace ? time : `${time}, ${formatSpokenDistance(state.progress.cumDistM)}`;
}

/** Announces the latest update and the latest split that are due, as one utterance. */
export function announceProgress(state: RaceState, elapsedMs: number): Transition<RaceState> {
  const { config, record, progress } = state;
  if (state.status !== 'running' || !record) return createTransition(state);

  const interval = resolveUpdateInterval(config);
  const total = config.updateMode === 'distance' ? progress.cumDistM : elapsedMs / 1000;
  const updateCount = Math.max(Math.floor(total / interval), state.announcedUpdateCount);
  const isUpdateDue = updateCount > state.announcedUpdateCount;
  const isSplitDue = config.announceSplits && record.splits.length > state.announcedSplitCount;
  if (!isUpdateDue && !isSplitDue) return createTransition(state);

  const split = isSplitDue ? record.splits.at(-1) : undefined;
  const predictedMs = isUpdateDue ? selectPredictedMs(state, config.paceSource) : null;
  const phrases = [
    split
      ? formatSpokenSplit(split)
      : formatUpdateThreshold(state, updateCount * interval, predictedMs !== null),
  ];
  if (predictedMs !== null) {
    phrases.push(formatSpokenPace(predictedMs, config.targetMs, config.paceSource));
  }

  return createTransition(
    { ...state, announcedUpdateCount: updateCount, announcedSplitCount: record.splits.length },
    [{ text: phrases.join(', '), priority: isUpdateDue ? 'replaceable' : 'queued' }],
  );
}

import type { ReactNode } from 'react';

import { calculateDeltaMs } from '../../../domain/race/result';
import { selectIsGpsLost } from '../../../domain/recording/signal';
import { useRaceState } from '../../../hooks/useRaceState';
import { MISSING_VALUE } from '../../../utils/text';
import { formatRaceTime, formatSignedSeconds } from '../../../utils/time';
import { PredictionCard } from './PredictionCard';
import { StatusPanel } from './StatusPanel';
import { usePrediction } from './usePrediction';

/** The delta above both predictions. Without a target, each prediction has a panel. */
export function PacePanels(): ReactNode {
  const { targetMs, paceSource } = useRaceState((race) => race.config);
  const isGpsLost = useRaceState(selectIsGpsLost);
  const primary = usePrediction(paceSource);
  const secondary = usePrediction(paceSource === 'projection' ? 'forecast' : 'projection');

  if (isGpsLost) {
    return (
      <>
        <StatusPanel
          accent="amber"
          icon="warning"
          title="GPS lost"
          value={MISSING_VALUE}
          caption="The clock is still running"
        />
        <PredictionCard prediction={primary} secondary={secondary} />
      </>
    );
  }
  if (targetMs === null) {
    return (
      <>
        <StatusPanel
          accent="blue"
          title={primary.title}
          value={primary.value}
          caption={primary.caption}
        />
        <PredictionCard prediction={secondary} />
      </>
    );
  }
  return (
    <>
      <DeltaPanel deltaMs={calculateDeltaMs(primary.finishMs, targetMs)} targetMs={targetMs} />
      <PredictionCard prediction={primary} secondary={secondary} />
    </>
  );
}

function DeltaPanel({
  deltaMs,
  targetMs,
}: {
  deltaMs: number | null;
  targetMs: number;
}): ReactNode {
  const caption = `Target ${formatRaceTime(targetMs)}`;
  if (deltaMs === null) {
    return (
      <StatusPanel
        accent="slate"
        title="Finding your pace"
        value={MISSING_VALUE}
        caption={caption}
      />
    );
  }
  const text = { value: formatSignedSeconds(deltaMs), caption };
  if (deltaMs < 0) return <StatusPanel accent="green" icon="caret-up" title="Ahead" {...text} />;
  if (deltaMs > 0) return <StatusPanel accent="red" icon="caret-down" title="Behind" {...text} />;
  return <StatusPanel accent="green" icon="checkmark" title="On target" {...text} />;
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectProjectedMs } from '../../../domain/race/live/selectors';
import { MIN_PROJECTION_DISTANCE_M } from '../../../domain/race/projection';
import { calculateDeltaMs } from '../../../domain/race/result';
import { useCompactLayout } from '../../../hooks/useCompactLayout';
import { useRaceState } from '../../../hooks/useRaceState';
import { MISSING_VALUE } from '../../../utils/text';
import { formatRaceTime, formatSignedSeconds } from '../../../utils/time';
import { FittedNumber } from '../../live/FittedNumber';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { StatusPanel } from './StatusPanel';

type Prediction = { title: string; value: string; caption: string };

/** The delta above the predicted finish. Without a target, the prediction fills both. */
export function PacePanels(): ReactNode {
  const targetMs = useRaceState((race) => race.config.targetMs);
  const projectedMs = useRaceState(selectProjectedMs);
  const isGpsLost = useRaceState((race) => race.signal !== 'available');
  const isEarly = useRaceState((race) => race.progress.cumDistM < MIN_PROJECTION_DISTANCE_M);

  const prediction: Prediction = {
    title: 'Projected finish',
    value: projectedMs === null ? MISSING_VALUE : formatRaceTime(projectedMs),
    caption: isEarly ? `Shown after ${MIN_PROJECTION_DISTANCE_M} m` : 'At this speed',
  };

  if (isGpsLost) {
    return (
      <>
        <StatusPanel
          accent="amber"
          icon="warning"
          title="GPS lost"
          value={MISSING_VALUE}
          caption="Keep going. The clock is running."
        />
        <PredictionCard {...prediction} />
      </>
    );
  }
  if (targetMs === null) return <StatusPanel accent="blue" {...prediction} />;
  return (
    <>
      <DeltaPanel deltaMs={calculateDeltaMs(projectedMs, targetMs)} targetMs={targetMs} />
      <PredictionCard {...prediction} />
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

function PredictionCard({ title, value, caption }: Prediction): ReactNode {
  const { isShort } = useCompactLayout();
  return (
    <Card
      accessible
      aria-label={`${title}: ${value}`}
      accessibilityHint={caption}
      style={[styles.card, isShort && styles.shortCard]}
    >
      <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1}>
        {title}
      </AppText>
      <FittedNumber text={value} />
      <AppText
        variant="control"
        tone="secondary"
        align="center"
        maxFontSizeMultiplier={1.15}
        isTabular
      >
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', gap: 0 },
  shortCard: { paddingVertical: 8 },
});

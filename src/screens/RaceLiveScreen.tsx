import { useEffect, useState, type ReactNode } from 'react';

import { GpsStatusPill } from '../components/gps/GpsStatusPill';
import { HoldButton } from '../components/live/HoldButton';
import { LiveWarning } from '../components/live/LiveWarning';
import { LockableControls } from '../components/live/LockableControls';
import { AbortPrompt } from '../components/race/live/AbortPrompt';
import { ArmedPanel } from '../components/race/live/ArmedPanel';
import { DistanceCard } from '../components/race/live/DistanceCard';
import { PacePanels } from '../components/race/live/PacePanels';
import { RaceMetrics } from '../components/race/live/RaceMetrics';
import { AppText } from '../components/ui/AppText';
import { Row } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { formatCategory } from '../domain/race/labels';
import { isRaceActive } from '../domain/race/live/raceState';
import { selectIsGpsLost } from '../domain/recording/signal';
import { useLiveScreen } from '../hooks/useLiveScreen';
import { useRaceState } from '../hooks/useRaceState';
import { useStores } from '../hooks/useStores';
import type { RootScreenProps } from '../navigation/routes';
import { SPACING } from '../theme/layout';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';

export function RaceLiveScreen({ navigation }: RootScreenProps<'RaceLive'>): ReactNode {
  const { race } = useStores();
  const config = useRaceState((state) => state.config);
  const status = useRaceState((state) => state.status);
  const isGpsLost = useRaceState(selectIsGpsLost);
  const isLossProlonged = useRaceState((state) => state.signal === 'prolongedLoss');
  const [isLocked, setIsLocked] = useState(false);
  useLiveScreen(useRaceState(isRaceActive));

  useEffect(() => {
    if (status === 'cancelled') navigation.goBack();
    if (status === 'finished' || status === 'aborted') {
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'RaceSummary', params: { raceId: config.id } }],
      });
    }
  }, [navigation, status, config.id]);

  const hasStarted = status !== 'armed' && status !== 'cancelled';
  return (
    <Screen
      layout="fixed"
      gutter={SPACING.liveGutter}
      header={
        <Row justify="space-between">
          <AppText role="heading" variant="toolbar" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatCategory(config)}
          </AppText>
          <GpsStatusPill />
        </Row>
      }
      footer={
        <LockableControls isLocked={isLocked} onLockChange={setIsLocked}>
          <HoldButton
            label={hasStarted ? 'Hold to stop' : 'Hold to cancel'}
            onComplete={race.stopRecording}
          />
        </LockableControls>
      }
    >
      <LiveWarning isGpsLost={isGpsLost} isLocked={isLocked} />
      {hasStarted ? (
        <>
          <PacePanels />
          <RaceMetrics />
          <DistanceCard />
        </>
      ) : (
        <ArmedPanel isLocked={isLocked} />
      )}
      {status === 'running' && isLossProlonged && <AbortPrompt isLocked={isLocked} />}
    </Screen>
  );
}

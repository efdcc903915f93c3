import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { BackgroundAccessWarning } from '../components/gps/BackgroundAccessWarning';
import { GpsStatusPill } from '../components/gps/GpsStatusPill';
import { StartButton } from '../components/gps/StartButton';
import {
  BOAT_CLASS_OPTIONS,
  DISTANCE_OPTIONS,
  PACE_SOURCE_OPTIONS,
  START_MODE_OPTIONS,
} from '../components/race/options';
import { RacePlanRow } from '../components/race/setup/RacePlanRow';
import { TargetTimeCard } from '../components/race/setup/TargetTimeCard';
import { VoiceUpdatesSection } from '../components/race/setup/VoiceUpdatesSection';
import { EmptyState } from '../components/ui/EmptyState';
import { ListGroup } from '../components/ui/ListGroup';
import { Screen } from '../components/ui/Screen';
import { SectionLabel } from '../components/ui/SectionLabel';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { SelectRow } from '../components/ui/SelectRow';
import { Toolbar } from '../components/ui/Toolbar';
import { VoiceCheckRow } from '../components/voice/VoiceCheckRow';
import { parseTargetTime } from '../domain/race/timeEntry';
import { useAccessProblem } from '../hooks/useAccessProblem';
import { useGpsWatch } from '../hooks/useGps';
import { useProfile } from '../hooks/useProfile';
import { useStores } from '../hooks/useStores';
import { useTargetText } from '../hooks/useTargetText';
import type { RootScreenProps } from '../navigation/routes';

export function RaceSetupScreen({ navigation }: RootScreenProps<'RaceSetup'>): ReactNode {
  useGpsWatch();
  const { race } = useStores();
  const profile = useProfile();
  const {
    raceDistanceM: distanceM,
    startMode,
    updateMode,
    announceSplits,
    paceSource,
    updateProfile,
  } = profile;
  const accessProblem = useAccessProblem();
  const [boatClass, setBoatClass] = useState(profile.boatClass);
  const [targetText, setTargetText] = useTargetText(distanceM);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const targetInputRef = useRef<TextInput>(null);
  const { timeMs: targetMs } = parseTargetTime(targetText);
  const category = { distanceM, boatClass };

  function handleStart(): void {
    if (targetMs === undefined) {
      setIsSubmitted(true);
      targetInputRef.current?.focus();
      return;
    }
    Keyboard.dismiss();
    const updateEvery = profile.updateEvery[updateMode];
    race.armRace({
      ...category,
      targetMs,
      startMode,
      updateMode,
      updateEvery,
      announceSplits,
      paceSource,
    });
    navigation.navigate('RaceLive');
  }

  const header = <Toolbar title="Race setup" accessory={<GpsStatusPill />} />;
  if (accessProblem) {
    return (
      <Screen header={header}>
        <EmptyState icon="location-outline" accent="amber" {...accessProblem} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<StartButton onStart={handleStart} />}>
      <BackgroundAccessWarning />
      <SectionLabel>Distance</SectionLabel>
      <SegmentedControl
        label="Distance"
        options={DISTANCE_OPTIONS}
        value={distanceM}
        onChange={(raceDistanceM) => updateProfile({ raceDistanceM })}
      />
      <SectionLabel>Target time</SectionLabel>
      <TargetTimeCard
        category={category}
        text={targetText}
        isSubmitted={isSubmitted}
        onChangeText={setTargetText}
        inputRef={targetInputRef}
      />
      <VoiceUpdatesSection distanceM={distanceM} />
      <ListGroup>
        <VoiceCheckRow title="Check volume" />
        <SelectRow
          icon="boat-outline"
          label="Boat class"
          options={BOAT_CLASS_OPTIONS}
          value={boatClass}
          onChange={setBoatClass}
        />
        <SelectRow
          icon="flag-outline"
          label="Start mode"
          options={START_MODE_OPTIONS}
          value={startMode}
          onChange={(mode) => updateProfile({ startMode: mode })}
        />
        <SelectRow
          icon="analytics-outline"
          label="Pace me by"
          options={PACE_SOURCE_OPTIONS}
          value={paceSource}
          onChange={(source) => updateProfile({ paceSource: source })}
        />
        <RacePlanRow category={category} targetMs={targetMs ?? null} />
      </ListGroup>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/ui/AppText';
import { Button } from '../../src/components/ui/Button';
import { ChipGroup } from '../../src/components/ui/ChipGroup';
import { Field } from '../../src/components/ui/Field';
import { createOptions, type Option } from '../../src/components/ui/selection';
import type { LocationAccess } from '../../src/services/location/LocationSource';
import { showErrorToast } from '../../src/stores/toasts';
import type { Simulator, SimulatorState } from './createSimulator';

const SOURCE_OPTIONS = createOptions([false, true], (isSimulated) =>
  isSimulated ? 'Simulated' : 'Real',
);
const SPEED_OPTIONS = createOptions([0, 3, 4, 4.5, 5], String);
const MODEL_OPTIONS = createOptions([false, true], (isConstant) =>
  isConstant ? 'Constant' : 'Like a paddler',
);
const ACCURACY_OPTIONS = createOptions([5, 10, 18, 40], (accuracyM) => `±${accuracyM} m`);
const SIGNAL_OPTIONS = createOptions([true, false], (hasSignal) =>
  hasSignal ? 'Signal on' : 'Signal off',
);
const TIME_OPTIONS = createOptions([0, 1, 5, 20, 60], (timeScale) => `${timeScale}×`);
const ACCESS_OPTIONS: Option<LocationAccess>[] = [
  { value: 'always', label: 'Always' },
  { value: 'whileUsing', label: 'While Using' },
  { value: 'denied', label: 'Denied' },
  { value: 'approximate', label: 'Approximate' },
  { value: 'servicesOff', label: 'Services off' },
  { value: 'undetermined', label: 'Not asked' },
];

function reportFailure(error: unknown): void {
  showErrorToast(String(error));
}

export function SimulatorPanel({ simulator }: { simulator: Simulator }): ReactNode {
  const state = useStore(simulator);

  function renderSetting<Key extends keyof SimulatorState>(
    label: string,
    key: Key,
    options: Option<SimulatorState[Key]>[],
  ): ReactNode {
    return (
      <Field label={label}>
        <ChipGroup
          label={label}
          options={options}
          value={state[key]}
          onChange={(value) => simulator.setState({ [key]: value })}
        />
      </Field>
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {simulator.hasRealGps && renderSetting('GPS', 'isGpsSimulated', SOURCE_OPTIONS)}
      {state.isGpsSimulated && (
        <>
          {renderSetting('Time', 'timeScale', TIME_OPTIONS)}
          {renderSetting('Speed in m/s', 'speedMps', SPEED_OPTIONS)}
          {renderSetting('Movement', 'isSpeedConstant', MODEL_OPTIONS)}
          {renderSetting('Accuracy', 'accuracyM', ACCURACY_OPTIONS)}
          {renderSetting('Signal', 'hasSignal', SIGNAL_OPTIONS)}
          {renderSetting('Permission', 'access', ACCESS_OPTIONS)}
          <Button
            size="small"
            variant="secondary"
            label={state.track ? `Unload ${state.track.name}` : 'Load track file'}
            onPress={() =>
              state.track
                ? simulator.setState({ track: null })
                : simulator.loadTrackFile().catch(reportFailure)
            }
          />
        </>
      )}
      <Button
        size="small"
        variant="secondary"
        label="Load sample season"
        onPress={() => simulator.loadSampleSeason().catch(reportFailure)}
      />
      <Field label="Spoken, newest first">
        <AppText variant="caption">{state.spokenLines.join('\n') || 'Nothing yet'}</AppText>
      </Field>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, padding: 20, paddingTop: 8 } });

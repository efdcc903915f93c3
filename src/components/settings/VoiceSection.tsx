import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_VOICE_RATE, MIN_VOICE_RATE } from '../../domain/profile/types';
import { useProfile } from '../../hooks/useProfile';
import { SPACING } from '../../theme/layout';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { createOptions } from '../ui/selection';
import { SwitchRow } from '../ui/SwitchRow';
import { UpdateIntervalFields } from '../voice/UpdateIntervalFields';
import { VoiceCheckRow } from '../voice/VoiceCheckRow';

const RATE_OPTIONS = createOptions(
  [MIN_VOICE_RATE, 0.75, 1, 1.25, MAX_VOICE_RATE],
  (rate) => `${rate}×`,
);

export function VoiceSection(): ReactNode {
  const { voiceEnabled, voiceRate, announceSplits, updateProfile } = useProfile();
  return (
    <>
      <SectionLabel>Voice</SectionLabel>
      <ListGroup>
        <SwitchRow
          icon={voiceEnabled ? 'headset-outline' : 'volume-mute-outline'}
          accent={voiceEnabled ? 'green' : 'slate'}
          title="Voice"
          description={
            voiceEnabled ? 'Race updates and workout cues' : 'The screen is your only feedback'
          }
          isOn={voiceEnabled}
          onChange={(isOn) => updateProfile({ voiceEnabled: isOn })}
        />
        {voiceEnabled && (
          <>
            <SwitchRow
              icon="timer-outline"
              accent="amber"
              title="Announce splits"
              description="Hear each split time"
              isOn={announceSplits}
              onChange={(isOn) => updateProfile({ announceSplits: isOn })}
            />
            <VoiceCheckRow title="Play a sample" />
          </>
        )}
      </ListGroup>
      {voiceEnabled && (
        <Card style={styles.card}>
          <Field label="Voice speed">
            <SegmentedControl
              label="Voice speed"
              options={RATE_OPTIONS}
              value={voiceRate}
              onChange={(rate) => updateProfile({ voiceRate: rate })}
            />
          </Field>
          <Field label="Race updates">
            <View style={styles.intervalFields}>
              <UpdateIntervalFields parentPadding={SPACING.cardPadding} />
            </View>
          </Field>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 16 }, intervalFields: { gap: 10 } });

import type { ReactNode } from 'react';

import { MAX_VOICE_RATE, MIN_VOICE_RATE } from '../../domain/profile/types';
import { useProfile } from '../../hooks/useProfile';
import { SPACING } from '../../theme/layout';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { SelectRow } from '../ui/SelectRow';
import { SwitchRow } from '../ui/SwitchRow';
import { UpdateIntervalFields } from '../voice/UpdateIntervalFields';
import { VoiceCheckRow } from '../voice/VoiceCheckRow';

const RATE_OPTIONS = [
  { value: MIN_VOICE_RATE, label: '0.5×', description: 'Slowest' },
  { value: 0.75, label: '0.75×', description: 'Slow' },
  { value: 1, label: '1×', description: 'Normal' },
  { value: 1.25, label: '1.25×', description: 'Fast' },
  { value: MAX_VOICE_RATE, label: '1.5×', description: 'Fastest' },
];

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
            <SelectRow
              icon="play-forward-outline"
              accent="sky"
              label="Voice speed"
              options={RATE_OPTIONS}
              value={voiceRate}
              onChange={(rate) => updateProfile({ voiceRate: rate })}
            />
            <VoiceCheckRow title="Play a sample" />
          </>
        )}
      </ListGroup>
      {voiceEnabled && (
        <>
          <SectionLabel>Race updates</SectionLabel>
          <Card>
            <UpdateIntervalFields parentPadding={SPACING.cardPadding} />
          </Card>
        </>
      )}
    </>
  );
}

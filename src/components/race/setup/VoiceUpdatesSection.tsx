import type { ReactNode } from 'react';

import { resolveUpdateInterval } from '../../../domain/race/live/updates';
import type { RaceDistanceM } from '../../../domain/race/types';
import { useProfile } from '../../../hooks/useProfile';
import { Banner } from '../../ui/Banner';
import { FieldMessage } from '../../ui/Field';
import { SectionLabel } from '../../ui/SectionLabel';
import { UpdateIntervalFields } from '../../voice/UpdateIntervalFields';

export function VoiceUpdatesSection({ distanceM }: { distanceM: RaceDistanceM }): ReactNode {
  const { voiceEnabled, updateMode, updateEvery, updateProfile } = useProfile();
  const interval = resolveUpdateInterval({
    distanceM,
    updateMode,
    updateEvery: updateEvery[updateMode],
  });
  return (
    <>
      <SectionLabel>Voice updates</SectionLabel>
      {voiceEnabled ? (
        <UpdateIntervalFields />
      ) : (
        <Banner
          icon="volume-mute-outline"
          accent="blue"
          message="Voice is off. The screen is your only feedback."
          action={{ label: 'Turn on', onPress: () => updateProfile({ voiceEnabled: true }) }}
        />
      )}
      {voiceEnabled && interval !== updateEvery[updateMode] && (
        <FieldMessage hint={`In a ${distanceM} m race you'll hear an update at ${interval} m.`} />
      )}
    </>
  );
}

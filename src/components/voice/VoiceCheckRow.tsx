import { useState, type ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import type { SpeechOutcome } from '../../stores/announcementQueue';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const SAMPLE_TEXT = '250 metres, ahead by 2 seconds';
const FAILURE_TEXT = "The voice didn't play. Check your phone's text-to-speech settings.";

/** Speaks a sample update, and says so if the speech engine fails. */
export function VoiceCheckRow({ title }: { title: string }): ReactNode {
  const { announcements } = useStores();
  const [outcome, setOutcome] = useState<SpeechOutcome>();
  const sample = useAction(() => announcements.speakSample(SAMPLE_TEXT), { onSuccess: setOutcome });
  const hasFailed = outcome === 'failed';
  return (
    <ListRow
      icon={hasFailed ? 'volume-mute-outline' : 'volume-high-outline'}
      accent={hasFailed ? 'red' : 'blue'}
      title={title}
      description={hasFailed ? FAILURE_TEXT : undefined}
      value={sample.isPending ? 'Playing…' : undefined}
      accessory={<Icon name="play" size={18} tone="secondary" />}
      onPress={sample.runAction}
    />
  );
}

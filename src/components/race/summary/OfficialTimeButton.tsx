import { useState, type ReactNode } from 'react';

import { parseOfficialTime } from '../../../domain/race/timeEntry';
import type { Race } from '../../../domain/race/types';
import { useRaceUpdate } from '../../../hooks/useRaceQueries';
import { formatExactTime, formatRaceTime } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { EditSheet } from './EditSheet';

function OfficialTimeSheet({ race, onClose }: { race: Race; onClose: () => void }): ReactNode {
  const savedText = race.officialMs === null ? '' : formatExactTime(race.officialMs);
  const [text, setText] = useState(savedText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const update = useRaceUpdate(race.id, onClose);
  const { timeMs, error } = parseOfficialTime(text);

  function saveOfficialTime(): void {
    setIsSubmitted(true);
    if (timeMs !== undefined) update.runAction({ officialMs: timeMs });
  }

  return (
    <EditSheet
      title="Edit official time"
      isDirty={text !== savedText}
      saveStatus={update}
      onSave={saveOfficialTime}
      onClear={race.officialMs === null ? undefined : () => update.runAction({ officialMs: null })}
      onClose={onClose}
    >
      <TextField
        label="Official time"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveOfficialTime}
        placeholder="m:ss.ttt"
        hint={timeMs ? `Saves as ${formatExactTime(timeMs)}` : 'Type 416.82 for 4:16.82.'}
        error={isSubmitted ? error : undefined}
        keyboardType="decimal-pad"
        returnKeyType="done"
        autoFocus
      />
      <AppText variant="caption" tone="secondary">
        It counts instead of the GPS time of {formatRaceTime(race.elapsedMs)} in your bests, trends
        and reports.
      </AppText>
    </EditSheet>
  );
}

export function OfficialTimeButton({ race }: { race: Race }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Button
        label="Edit official time"
        icon="ribbon-outline"
        variant="secondary"
        size="small"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <OfficialTimeSheet race={race} onClose={() => setIsEditing(false)} />}
    </>
  );
}

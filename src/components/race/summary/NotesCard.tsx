import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_NOTES_LENGTH, type Race } from '../../../domain/race/types';
import { useRaceUpdate } from '../../../hooks/useRaceQueries';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { EditSheet } from './EditSheet';

const PLACEHOLDER = 'Wind, water, lane, how it felt…';

function NotesSheet({ race, onClose }: { race: Race; onClose: () => void }): ReactNode {
  const [text, setText] = useState(race.notes);
  const update = useRaceUpdate(race.id, onClose);
  const notes = text.trim();
  // `maxLength` is not used, because it would truncate pasted text without a message.
  const excessLength = notes.length - MAX_NOTES_LENGTH;
  const error =
    excessLength > 0
      ? `Notes can have ${MAX_NOTES_LENGTH} characters. Remove ${excessLength} to save.`
      : undefined;

  function saveNotes(): void {
    if (!error) update.runAction({ notes });
  }

  return (
    <EditSheet
      title="Race notes"
      isDirty={text !== race.notes}
      saveStatus={update}
      onSave={saveNotes}
      onClose={onClose}
    >
      <TextField
        label="Notes"
        value={text}
        onChangeText={setText}
        placeholder={PLACEHOLDER}
        hint={`${notes.length} of ${MAX_NOTES_LENGTH} · Shown in the PDF`}
        error={error}
        multiline
        autoFocus
        style={styles.input}
      />
    </EditSheet>
  );
}

/** Notes are edited in a sheet, which stays above the keyboard. */
export function NotesCard({ race }: { race: Race }): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const hasNotes = race.notes !== '';
  return (
    <>
      <Card
        aria-label={hasNotes ? `Edit notes: ${race.notes}` : 'Add notes'}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        <Row justify="space-between">
          <AppText variant="label" tone="secondary">
            Notes
          </AppText>
          <Row gap={4}>
            <Icon name="create-outline" size={16} tone="blue" />
            <AppText variant="control" tone="blue">
              {hasNotes ? 'Edit' : 'Add'}
            </AppText>
          </Row>
        </Row>
        <AppText tone={hasNotes ? 'default' : 'secondary'}>
          {hasNotes ? race.notes : PLACEHOLDER}
        </AppText>
      </Card>
      {isEditing && <NotesSheet race={race} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, input: { maxHeight: 140 } });

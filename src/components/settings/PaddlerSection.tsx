import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_ATHLETE_NAME_LENGTH } from '../../domain/profile/types';
import { useProfile } from '../../hooks/useProfile';
import { SPEED_UNIT_NAMES, SPEED_UNIT_SYMBOLS, SPEED_UNITS } from '../../utils/speed';
import { BOAT_CLASS_OPTIONS } from '../race/options';
import { ListGroup } from '../ui/ListGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { SelectRow } from '../ui/SelectRow';
import { TextField } from '../ui/TextField';

const UNIT_OPTIONS = SPEED_UNITS.map((units) => ({
  value: units,
  label: SPEED_UNIT_SYMBOLS[units],
  description: SPEED_UNIT_NAMES[units],
}));

export function PaddlerSection(): ReactNode {
  const { athleteName, boatClass, units, updateProfile } = useProfile();
  return (
    <>
      <SectionLabel>Paddler</SectionLabel>
      <ListGroup>
        <TextField
          label="Athlete name"
          hint="Optional. Printed on your PDF reports."
          placeholder="Your name"
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="done"
          maxLength={MAX_ATHLETE_NAME_LENGTH}
          value={athleteName}
          onChangeText={(text) => updateProfile({ athleteName: text })}
          onBlur={() => updateProfile({ athleteName: athleteName.trim() })}
          containerStyle={styles.nameField}
        />
        <SelectRow
          icon="boat-outline"
          label="Boat class"
          options={BOAT_CLASS_OPTIONS}
          value={boatClass}
          onChange={(value) => updateProfile({ boatClass: value })}
        />
        <SelectRow
          icon="speedometer-outline"
          accent="violet"
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => updateProfile({ units: value })}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ nameField: { paddingVertical: 10 } });

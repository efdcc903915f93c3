import type { ReactNode } from 'react';

import { BOAT_CLASS_NAMES } from '../../domain/race/labels';
import { BOAT_CLASSES } from '../../domain/race/types';
import { useProfile } from '../../hooks/useProfile';
import {
  EXAMPLE_SPEED_MPS,
  formatSpeedWithUnit,
  SPEED_UNIT_NAMES,
  SPEED_UNITS,
} from '../../utils/speed';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/Field';
import { PickerField } from '../ui/PickerField';
import { createOptions } from '../ui/selection';

const BOAT_OPTIONS = createOptions(
  BOAT_CLASSES,
  (boatClass) => `${boatClass} · ${BOAT_CLASS_NAMES[boatClass]}`,
);
const UNIT_OPTIONS = createOptions(SPEED_UNITS, (units) => SPEED_UNIT_NAMES[units]);

export function BoatFields(): ReactNode {
  const profile = useProfile();
  const example = formatSpeedWithUnit(EXAMPLE_SPEED_MPS, profile.units);
  return (
    <Card>
      <PickerField
        label="Boat class"
        options={BOAT_OPTIONS}
        value={profile.boatClass}
        onChange={(boatClass) => profile.updateProfile({ boatClass })}
      />
      <PickerField
        label="Units"
        options={UNIT_OPTIONS}
        value={profile.units}
        onChange={(units) => profile.updateProfile({ units })}
      />
      <FieldMessage
        hint={`Your speed will read like ${example}. You can change both in Settings.`}
      />
    </Card>
  );
}

import type { ReactNode } from 'react';

import { UPDATE_INTERVALS, type UpdateMode } from '../../domain/race/types';
import { useProfile } from '../../hooks/useProfile';
import { ChipGroup } from '../ui/ChipGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { createOptions, type Option } from '../ui/selection';

const MODE_OPTIONS: Option<UpdateMode>[] = [
  { value: 'distance', label: 'By distance' },
  { value: 'time', label: 'By time' },
];
const INTERVAL_UNITS: Record<UpdateMode, string> = { distance: 'm', time: 's' };

/** Edits the profile's update mode and the interval of that mode. */
export function UpdateIntervalFields({ parentPadding }: { parentPadding?: number }): ReactNode {
  const { updateMode, updateEvery, updateProfile } = useProfile();
  return (
    <>
      <SegmentedControl
        label="Voice updates"
        options={MODE_OPTIONS}
        value={updateMode}
        onChange={(mode) => updateProfile({ updateMode: mode })}
      />
      <ChipGroup
        label="Update interval"
        parentPadding={parentPadding}
        options={createOptions(
          UPDATE_INTERVALS[updateMode],
          (interval) => `${interval} ${INTERVAL_UNITS[updateMode]}`,
        )}
        value={updateEvery[updateMode]}
        onChange={(interval) =>
          updateProfile({ updateEvery: { ...updateEvery, [updateMode]: interval } })
        }
      />
    </>
  );
}

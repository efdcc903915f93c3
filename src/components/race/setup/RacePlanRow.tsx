import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { calculatePlannedSplits } from '../../../domain/race/forecast/pacingProfile';
import { formatCategory } from '../../../domain/race/labels';
import type { RaceCategory } from '../../../domain/race/types';
import { usePacingProfile } from '../../../hooks/usePacingProfile';
import { formatRaceTime } from '../../../utils/time';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { LargeNumber } from '../../ui/LargeNumber';
import { ListRow } from '../../ui/ListRow';
import { QueryContent } from '../../ui/QueryContent';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { PlannedSplitTable } from './PlannedSplitTable';

function describePlan(learnedRaceCount: number): string {
  if (learnedRaceCount === 0) {
    return 'A typical race: quick early, then a gradual fade. The plan adapts to you as you race.';
  }
  const races = learnedRaceCount === 1 ? 'race' : `${learnedRaceCount} races`;
  return `Adapted to your last ${races} at this distance in this boat.`;
}

type RacePlanRowProps = { category: RaceCategory; targetMs: number | null };

/** A list row that opens the planned splits in a sheet. */
export function RacePlanRow({ category, targetMs }: RacePlanRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon="list-outline"
        title="Race plan"
        value={targetMs === null ? 'Needs a target' : `Splits for ${formatRaceTime(targetMs)}`}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title="Race plan" onClose={() => setIsOpen(false)}>
          {targetMs === null ? (
            <EmptyState
              icon="stopwatch-outline"
              title="Set a target time first"
              message="The plan turns your target into a time for every split."
              action={{ label: 'Back to setup', onPress: () => setIsOpen(false) }}
            />
          ) : (
            <RacePlan category={category} targetMs={targetMs} />
          )}
        </Sheet>
      )}
    </>
  );
}

function RacePlan({ category, targetMs }: { category: RaceCategory; targetMs: number }): ReactNode {
  return (
    <QueryContent query={usePacingProfile(category)} subject="your race plan">
      {(profile) => (
        <>
          <Row align="baseline" justify="space-between" isWrapping>
            <LargeNumber size={44}>{formatRaceTime(targetMs)}</LargeNumber>
            <AppText variant="row" tone="secondary">
              {formatCategory(category)}
            </AppText>
          </Row>
          <AppText variant="caption" tone="secondary">
            {describePlan(profile.learnedRaceCount)}
          </AppText>
          <PlannedSplitTable
            distanceM={category.distanceM}
            splits={calculatePlannedSplits(profile, category.distanceM, targetMs)}
          />
        </>
      )}
    </QueryContent>
  );
}

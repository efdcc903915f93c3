import type { ReactNode } from 'react';

import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';

export function WorkoutSummaryScreen(): ReactNode {
  return <Screen header={<Toolbar title="WorkoutSummary" />}>{null}</Screen>;
}

import type { ReactNode } from 'react';

import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';

export function RaceSummaryScreen(): ReactNode {
  return <Screen header={<Toolbar title="RaceSummary" />}>{null}</Screen>;
}

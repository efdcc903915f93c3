import type { ReactNode } from 'react';

import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';

export function WorkoutLiveScreen(): ReactNode {
  return <Screen header={<Toolbar title="WorkoutLive" />}>{null}</Screen>;
}

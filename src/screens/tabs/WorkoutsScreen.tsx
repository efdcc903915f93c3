import type { ReactNode } from 'react';

import { Screen } from '../../components/ui/Screen';
import { TitleHeader } from '../../components/ui/TitleHeader';

export function WorkoutsScreen(): ReactNode {
  return <Screen header={<TitleHeader title="Workouts" />}>{null}</Screen>;
}

import type { ReactNode } from 'react';

import { Screen } from '../components/ui/Screen';
import { Toolbar } from '../components/ui/Toolbar';

export function WorkoutEditorScreen(): ReactNode {
  return <Screen header={<Toolbar title="WorkoutEditor" />}>{null}</Screen>;
}

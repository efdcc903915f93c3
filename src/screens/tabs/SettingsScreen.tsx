import type { ReactNode } from 'react';

import { Screen } from '../../components/ui/Screen';
import { TitleHeader } from '../../components/ui/TitleHeader';

export function SettingsScreen(): ReactNode {
  return <Screen header={<TitleHeader title="Settings" />}>{null}</Screen>;
}

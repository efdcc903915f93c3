import type { ReactNode } from 'react';

import { Screen } from '../../components/ui/Screen';
import { TitleHeader } from '../../components/ui/TitleHeader';

export function HistoryScreen(): ReactNode {
  return <Screen header={<TitleHeader title="History" />}>{null}</Screen>;
}

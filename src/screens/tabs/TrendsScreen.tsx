import type { ReactNode } from 'react';

import { Screen } from '../../components/ui/Screen';
import { TitleHeader } from '../../components/ui/TitleHeader';

export function TrendsScreen(): ReactNode {
  return <Screen header={<TitleHeader title="Trends" />}>{null}</Screen>;
}

import { createContext, useContext } from 'react';

import type { StepList } from './useStepList';

/**
 * `Sortable.Grid` passes new props to its items one render late, which would bind a card's inputs
 * to the wrong index after an insertion. A context reaches them in the same render.
 */
export const StepListContext = createContext<StepList | null>(null);

export function useStepListContext(): StepList {
  const stepList = useContext(StepListContext);
  if (!stepList) throw new Error('useStepListContext must be called inside StepListContext');
  return stepList;
}

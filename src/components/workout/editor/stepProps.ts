import type { StepDraft } from '../../../domain/workout/editor/draft';

/** Props of the parts of a step card. `draft` is the form's current value at `stepIndex`. */
export type StepProps = { draft: StepDraft; stepIndex: number };

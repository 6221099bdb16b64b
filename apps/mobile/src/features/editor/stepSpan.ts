/** A run of steps, such as a measure or a page of the piano roll. */
export interface StepSpan {
  firstStep: number;
  stepCount: number;
}

/** Of the spans of this size that a pattern divides into, the one that holds `step`. */
export function spanAround(step: number, stepCount: number): StepSpan {
  return { firstStep: step - (step % stepCount), stepCount };
}

export function isInSpan(step: number, { firstStep, stepCount }: StepSpan): boolean {
  return step >= firstStep && step < firstStep + stepCount;
}

export function stepsOf({ firstStep, stepCount }: StepSpan, everySteps = 1): number[] {
  const length = Math.ceil(stepCount / everySteps);
  return Array.from({ length }, (_, index) => firstStep + index * everySteps);
}

/** A computation that yields its progress, from 0 to 1, after each small unit of work. */
export type Steps<Result> = Generator<number, Result, void>;

export type ProgressListener = (fraction: number) => void;

export interface StepOptions {
  /** Resolves once the screen has had a turn to render and to handle input. */
  yieldToUi?: () => Promise<void>;
  onProgress?: ProgressListener;
}

/** Leaves room in a 16 ms frame for the unit of work that crosses the limit. */
const TIME_SLICE_MS = 10;

function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `steps` to completion, and calls `yieldToUi` after each time slice. */
export async function runSteps<Result>(
  steps: Steps<Result>,
  { yieldToUi = waitForNextTask, onProgress }: StepOptions = {},
): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await yieldToUi();
      sliceStartMs = performance.now();
    }
    step = steps.next();
  }
  onProgress?.(1);
  return step.value;
}

/** Maps the progress of `steps` onto the range from `start` to `end`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + (end - start) * step.value;
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` without a pause, for input that is known to be small. */
export function completeSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Calls `visit` on each item, one item per step. */
export function* visitInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Steps<void> {
  let index = 0;
  for (const item of items) {
    visit(item, index);
    index += 1;
    yield index / items.length;
  }
}

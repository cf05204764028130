/** A long computation that yields after each batch of rows. */
export type BatchedWork<Result> = Generator<void, Result, void>;

export const BATCH_ROW_COUNT = 250;

export function isBatchEnd(rowIndex: number): boolean {
  return (rowIndex + 1) % BATCH_ROW_COUNT === 0;
}

export function runBatchesSync<Result>(work: BatchedWork<Result>): Result {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}

/** Returns to the event loop between batches, so that the UI keeps responding. */
export async function runBatches<Result>(work: BatchedWork<Result>): Promise<Result> {
  let step = work.next();
  while (!step.done) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    step = work.next();
  }
  return step.value;
}

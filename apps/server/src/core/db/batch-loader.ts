import DataLoader from 'dataloader';

/** Combines the calls of one event loop iteration into one `runBatch` call. Results are not cached. */
export function createBatchLoader<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<(Output | Error)[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}

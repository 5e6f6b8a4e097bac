type EnqueueOperation = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs its operations one at a time, in call order. */
export function createOperationQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  };
}

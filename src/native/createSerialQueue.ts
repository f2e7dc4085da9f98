import {noop} from 'es-toolkit';

type EnqueueOperation = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation once the previous one has settled. */
export function createSerialQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(noop);
    return result;
  };
}

import { ignoreRejection } from '../utils/promise';

type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after all earlier tasks have settled. */
export function createSerialQueue(): SerialQueue {
  let previousTask = Promise.resolve();
  return (task) => {
    const result = previousTask.then(() => task());
    previousTask = ignoreRejection(result);
    return result;
  };
}

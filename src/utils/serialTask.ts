export type SerialTask = () => Promise<void>;

/**
 * Wraps `run` so that runs never overlap. Calls made before the next run starts share that run,
 * and resolve when it ends. Errors go to `onError`.
 */
export function createSerialTask(
  run: () => Promise<void>,
  onError: (error: unknown) => void,
): SerialTask {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun
        .then(() => {
          isQueued = false;
          return run();
        })
        .catch(onError);
    }
    return lastRun;
  };
}

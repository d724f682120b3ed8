/** A restartable one-shot timer: `start` replaces the pending callback. */
export function createTimer() {
  let timeoutId = null;

  function stop() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function start(callback, delayMs) {
    stop();
    timeoutId = setTimeout(() => {
      timeoutId = null;
      callback();
    }, delayMs);
  }

  return { start, stop, isRunning: () => timeoutId !== null };
}

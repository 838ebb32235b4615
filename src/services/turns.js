/** Gives a wrapper for functions whose calls must run one at a time, in order. */
export function createTurns() {
  let lastCall = Promise.resolve();
  return (call) =>
    (...args) => {
      const run = () => call(...args);
      lastCall = lastCall.then(run, run);
      return lastCall;
    };
}

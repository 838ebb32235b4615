/** A clock that can be set, and runs on from there. */
export function createMovableClock() {
  const clock = {
    offsetMs: 0,
    now: () => new Date(Date.now() + clock.offsetMs).toISOString(),
    moveTo(instant) {
      clock.offsetMs = Date.parse(instant) - Date.now();
    },
  };
  return clock;
}

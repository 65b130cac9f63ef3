import { milliseconds } from 'date-fns/milliseconds';

/** A clock that runs at real speed from the last time that it was set to. */
export function createAdjustableClock() {
  let offsetMs = 0;

  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    /** @param {import('date-fns').Duration} duration */
    advanceTime(duration) {
      offsetMs += milliseconds(duration);
    },
  };
}

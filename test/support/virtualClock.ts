/** Advances Jest's fake timers until the promise settles, and returns its result. */
export async function runUntilSettled<Value>(promise: Promise<Value>): Promise<Value> {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    if (jest.getTimerCount() === 0) {
      throw new Error('The promise is pending and timerCount=0');
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

/** Gives each test of the file fake timers that start at 2027-01-09 10:00 local time. */
export function installVirtualClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(2027, 0, 9, 10, 0) });
  });
}

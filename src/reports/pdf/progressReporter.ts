// A timer can cost a whole frame on a phone, so smaller increments are not reported.
const MIN_INCREMENT = 0.03;

/** The returned function reports a fraction, then yields so that the screen can paint it. */
export function createProgressReporter(
  onProgress: (fraction: number) => void
): (fraction: number) => Promise<void> {
  let reportedFraction = 0;
  return async fraction => {
    if (fraction - reportedFraction >= MIN_INCREMENT) {
      reportedFraction = fraction;
      onProgress(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  };
}

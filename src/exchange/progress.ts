/** Passes on a fraction only when its whole percentage changes, so that a screen renders at most 100 times. */
export function limitToPercentSteps(onProgress: (fraction: number) => void): (fraction: number) => void {
  let lastPercentage = 0;
  return (fraction) => {
    const percentage = Math.min(100, Math.floor(fraction * 100));
    if (percentage <= lastPercentage) return;
    lastPercentage = percentage;
    onProgress(percentage / 100);
  };
}

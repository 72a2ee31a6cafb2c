type RangeModule = typeof import('./rangeModule');

/** Evaluates three on first use. The timeout lets the loading state paint before the evaluation blocks the thread. */
export async function loadRange(): Promise<RangeModule> {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  return require('./rangeModule');
}

/** A `delayMs` of 0 sets no timer, since browsers clamp nested timers to 4 ms. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  }
}

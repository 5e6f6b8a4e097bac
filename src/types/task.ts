/** Connects a long operation to the screen that shows its progress and can cancel it. */
export interface Task {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

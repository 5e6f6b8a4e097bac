import type { Task } from '../src/types/task';

interface TestTask extends Task {
  reportedFractions: number[];
  cancelTask(): void;
}

export function createTestTask(): TestTask {
  const controller = new AbortController();
  const reportedFractions: number[] = [];
  return {
    signal: controller.signal,
    onProgress: fraction => reportedFractions.push(fraction),
    reportedFractions,
    cancelTask: () => controller.abort(),
  };
}

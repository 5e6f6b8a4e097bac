import { useEffect, useRef, useState } from 'react';
import type { Task } from '../types/task';

interface TaskState {
  /** From 0 to 1. */
  progress: number;
  startTask(): Task;
  cancelTask(): void;
}

/** Tracks one long operation at a time, and cancels it when the component unmounts. */
export function useTask(): TaskState {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(): Task {
    controllerRef.current = new AbortController();
    setProgress(0);
    return { signal: controllerRef.current.signal, onProgress: setProgress };
  }

  return {
    progress,
    startTask,
    cancelTask: () => controllerRef.current?.abort(),
  };
}

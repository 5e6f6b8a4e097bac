import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

/** Returns the latest result of `readValue`, or undefined before the first one. */
export function usePolledValue<Value>(
  readValue: () => Value | Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    async function updateValue(): Promise<void> {
      setValue(await readValue());
    }

    updateValue();
    const intervalId = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [readValue]);

  return value;
}

/** Caches `compute`, because a file repeats few dates, names and phones over many rows. */
export function memoizeByText<Result>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return text => {
    let result = results.get(text);
    if (result === undefined) {
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}

export function addToGroup<Value>(
  groups: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const group = groups.get(key) ?? [];
  group.push(value);
  groups.set(key, group);
}

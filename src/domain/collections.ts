export function addToGroup<Value>(
  groups: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const group = groups.get(key) ?? [];
  group.push(value);
  groups.set(key, group);
}

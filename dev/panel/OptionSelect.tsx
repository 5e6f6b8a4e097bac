import { useSyncExternalStore, type ReactElement } from 'react';
import {
  getOptions,
  subscribeToOptions,
  updateOptions,
  type OptionChanges,
  type PreviewOptions,
} from '../previewOptions';

interface Props {
  label: string;
  name: keyof PreviewOptions;
  labelsByValue: Record<string, string>;
  onChange?: (changes: OptionChanges) => void;
}

export function OptionSelect({
  label,
  name,
  labelsByValue,
  onChange = updateOptions,
}: Props): ReactElement {
  const selectedValue = useSyncExternalStore(subscribeToOptions, () =>
    String(getOptions()[name]),
  );
  // The URL can hold a value that has no label, such as storeDelay=123.
  const values = new Set([...Object.keys(labelsByValue), selectedValue]);

  return (
    <label>
      {label}
      <select
        value={selectedValue}
        onChange={event => onChange({ [name]: event.target.value })}
      >
        {[...values].map(value => (
          <option key={value} value={value}>
            {labelsByValue[value] ?? value}
          </option>
        ))}
      </select>
    </label>
  );
}

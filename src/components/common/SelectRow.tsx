import { useState, type ReactElement } from 'react';
import type { IconName } from '../icons/Icon';
import { ListRow } from './ListRow';
import { OptionSheet, type Option } from './OptionSheet';

interface Props<Value> {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function SelectRow<Value>({
  icon,
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

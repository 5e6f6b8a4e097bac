import type { ReactElement } from 'react';
import type { IconName } from '../icons/Icon';
import { ListGroup } from './ListGroup';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: Props<Value>): ReactElement {
  function handleSelect(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={String(value)}
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => handleSelect(value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../icons/Icon';
import { ListRow } from './ListRow';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  isSelected: boolean;
}

export function OptionRow({ isSelected, ...rowProps }: Props): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="primary" />}
    />
  );
}

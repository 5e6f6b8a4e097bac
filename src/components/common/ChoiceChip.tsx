import type { ComponentProps, ReactElement } from 'react';
import { Chip } from './Chip';

interface Props extends Omit<ComponentProps<typeof Chip>, 'variant'> {
  isSelected: boolean;
}

export function ChoiceChip({ isSelected, ...chipProps }: Props): ReactElement {
  return (
    <Chip
      role="radio"
      aria-checked={isSelected}
      variant={isSelected ? 'active' : 'neutral'}
      {...chipProps}
    />
  );
}

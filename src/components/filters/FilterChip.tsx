import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { Chip } from '../common/Chip';

interface Props {
  filterName: string;
  /** The name of the selected person or category. */
  value: string | undefined;
  onPress: () => void;
}

export function FilterChip({
  filterName,
  value,
  onPress,
}: Props): ReactElement {
  const { t } = useFormatter();
  if (value === undefined) {
    return (
      <Chip label={filterName} trailingIcon="chevron-down" onPress={onPress} />
    );
  }
  return (
    <Chip
      variant="active"
      label={value}
      aria-label={t('common:labeledValue', { label: filterName, value })}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

import type { ComponentProps, ReactElement } from 'react';
import type { ProFeature } from '../../domain/pro';
import { useProAction } from '../../hooks/useProAction';
import { ListRow } from '../common/ListRow';
import { ProBadge } from '../pro/ProBadge';

interface Props extends ComponentProps<typeof ListRow> {
  feature: ProFeature;
  /** Called at once for a Pro owner, and for a free user after a purchase. */
  onPress: () => void;
}

export function ProFeatureRow({
  feature,
  onPress,
  ...rowProps
}: Props): ReactElement {
  const handlePress = useProAction(feature, onPress);
  return <ListRow {...rowProps} badge={<ProBadge />} onPress={handlePress} />;
}

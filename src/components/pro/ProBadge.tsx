import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { Badge } from '../common/Badge';

/** Marks a locked feature. A Pro owner sees nothing. */
export function ProBadge(): ReactElement | null {
  const { t } = useFormatter();
  const { isPro } = useSettings();
  return isPro ? null : <Badge tone="accent" label={t('pro:badge')} />;
}

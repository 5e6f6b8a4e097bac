import type { TabRoutes } from '../../types/navigation';
import type { IconName } from './Icon';

export const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  lent: 'arrow-up-right',
  borrowed: 'arrow-down-left',
  people: 'users',
  settings: 'settings',
};

import type { IconName } from '../../shared/components';
import type { TabName } from '../../shared/navigation';

export const TAB_ICONS: Record<TabName, IconName> = {
  Home: 'home-variant',
  Matches: 'soccer-field',
  Rankings: 'podium',
  Circle: 'account-group',
  Profile: 'account-circle',
};

export function isTabName(name: string): name is TabName {
  return Object.hasOwn(TAB_ICONS, name);
}

import type {ParseKeys} from 'i18next';
import type {IconName} from '../types/icons';
import type {RouteName, TabName} from '../types/navigation';

export interface TabDefinition {
  name: TabName;
  labelKey: Extract<ParseKeys, `tabs.${string}`>;
  icon: IconName;
  activeIcon: IconName;
  /** The tab's first screen, then others that keep the tab bar. The rest open above it. */
  routeNames: [RouteName, ...RouteName[]];
}

import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';

import { isTab, TABS, type ScreenName, type ScreenRow, type Tab } from '../context/navigation';
import { may } from '../domain/people/permissions';
import type { Role } from '../domain/records';
import { SCREEN_NAMES, SCREENS } from './screens';

export function screensFor(role: Role): ScreenName[] {
  return SCREEN_NAMES.filter((name) => may(role, SCREENS[name].permission));
}

/** The first is the role's home. The owner reaches My runs from Deliveries. */
export function tabsFor(role: Role): Tab[] {
  return TABS.filter((tab) => may(role, SCREENS[tab].permission) && (tab !== 'MyRuns' || role === 'driver'));
}

export function litTab(name: ScreenName): Tab {
  const row: ScreenRow = SCREENS[name];
  if ('under' in row) return row.under;
  return name === 'MyRuns' ? 'Deliveries' : (name as Tab);
}

const parse = { id: Number, serviceId: Number, customerId: Number, routeId: Number };

/** Holds only the role's own screens, so a typed path gets no further than a tap would. Any other leads home. */
export function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  const pathsOf = (some: ScreenName[]): Record<string, object> =>
    Object.fromEntries(some.map((name) => [name, { path: SCREENS[name].path, parse }]));
  const names = screensFor(role);
  const screens: Record<string, object> = {
    Tabs: { screens: pathsOf(names.filter(isTab)) },
    ...pathsOf(names.filter((name) => !isTab(name))),
  };
  return {
    prefixes: ['waterstation://', 'waterstation-dev://'],
    config: { initialRouteName: 'Tabs', screens },
    getStateFromPath: (path, config) => getStateFromPath(path, config) ?? { routes: [{ name: 'Tabs' }] },
  };
}

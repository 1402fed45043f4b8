import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';

import { isTab, TABS, type Place, type Tab } from '../context/navigation';
import { may } from '../domain/people/permissions';
import type { Role } from '../domain/records';
import { PLACES, ROUTES } from './screens';

export function placesFor(role: Role): Place[] {
  return PLACES.filter((place) => may(role, ROUTES[place].permission));
}

/** The first is the role's home. The owner reaches My runs from Deliveries. */
export function tabsFor(role: Role): Tab[] {
  return TABS.filter((tab) => may(role, ROUTES[tab].permission) && (tab !== 'MyRuns' || role === 'driver'));
}

const parse = { id: Number, serviceId: Number, customerId: Number, routeId: Number };

/** Holds only the role's own screens, so a typed path gets no further than a tap would. Any other leads home. */
export function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  const pathsOf = (places: Place[]): Record<string, object> =>
    Object.fromEntries(places.map((place) => [place, { path: ROUTES[place].path, parse }]));
  const places = placesFor(role);
  const screens: Record<string, object> = {
    Tabs: { screens: pathsOf(places.filter(isTab)) },
    ...pathsOf(places.filter((place) => !isTab(place))),
  };
  return {
    prefixes: ['waterstation://', 'waterstation-dev://'],
    config: { initialRouteName: 'Tabs', screens },
    getStateFromPath: (path, config) => getStateFromPath(path, config) ?? { routes: [{ name: 'Tabs' }] },
  };
}

import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Day } from '../domain/days';
import type { Role } from '../domain/records';

type None = undefined;
type ById = { id: number };

/** The screens behind the tabs. */
export interface TabParams {
  Dashboard: None;
  QuickOrder: { customerId?: number } | None;
  Orders: { day?: Day; customerId?: number } | None;
  Deliveries: None;
  Customers: None;
  MyRuns: None;
  More: None;
}

/** Every screen, and what it is told. src/navigation/routes.ts gives each its path and permission. */
export interface PlaceParams extends TabParams {
  Receivables: None;
  Order: ById;
  EditOrder: ById;
  NewCustomer: None;
  Customer: ById;
  EditCustomer: ById;
  PlanRun: { routeId?: number } | None;
  Run: ById;
  Drive: ById;
  Remit: ById;
  Routes: None;
  NewRoute: None;
  EditRoute: ById;
  Containers: None;
  DriverRecord: None;
  Products: None;
  NewProduct: None;
  EditProduct: ById;
  NewSupply: None;
  Supply: ById;
  EditSupply: ById;
  Expenses: None;
  NewExpense: None;
  EditExpense: ById;
  Maintenance: None;
  NewMaintenanceItem: None;
  MaintenanceItem: ById;
  EditMaintenanceItem: ById;
  LogService: ById & { serviceId?: number };
  Insights: None;
  Reports: None;
  Backup: None;
  CheckData: None;
  Settings: None;
  NewProfile: { role?: Role } | None;
  EditProfile: ById;
}

export type Place = keyof PlaceParams;
export type Tab = keyof TabParams;

export const TABS: readonly Tab[] = [
  'Dashboard',
  'QuickOrder',
  'Orders',
  'Deliveries',
  'Customers',
  'MyRuns',
  'More',
];

export function isTab(place: string): place is Tab {
  return TABS.some((tab) => tab === place);
}

type Destination = {
  [P in Place]: None extends PlaceParams[P]
    ? [place: P, params?: PlaceParams[P]]
    : [place: P, params: PlaceParams[P]];
}[Place];

export interface Go {
  /** Goes back to that screen if it is already open underneath. */
  to(...destination: Destination): void;
  /** Takes this screen's place, so that Back does not return to a finished form. */
  instead(...destination: Destination): void;
  back(): void;
}

export function goWith(navigation: Pick<NavigationProp<ParamListBase>, 'dispatch' | 'goBack'>): Go {
  const to: Go['to'] = (...[place, params]) => {
    const target = isTab(place)
      ? { name: 'Tabs', params: { screen: place, params } }
      : { name: place, params };
    navigation.dispatch({ type: 'NAVIGATE', payload: { ...target, pop: true } });
  };
  return {
    to,
    instead: (...destination) => {
      const [name, params] = destination;
      if (isTab(name)) to(...destination);
      else navigation.dispatch({ type: 'REPLACE', payload: { name, params } });
    },
    back: () => navigation.goBack(),
  };
}

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(() => goWith(navigation), [navigation]);
}

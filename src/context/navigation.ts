import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useMemo } from 'react';

import type { IconName } from '../components/Icon';
import type { Permission } from '../domain/people/permissions';

export const TABS = [
  'Dashboard',
  'QuickOrder',
  'Orders',
  'Deliveries',
  'Customers',
  'MyRuns',
  'More',
] as const;
export type Tab = (typeof TABS)[number];

/** A tab has a label and an icon. Any other screen names the tab that stays lit under it. */
export type ScreenRow = {
  path: string;
  permission: Permission;
  /** A function, so that a screen's code first runs when it is opened. Its props are the screen's params. */
  container: () => (props: never) => unknown;
} & ({ label: ParseKeys; icon: IconName } | { under: Tab });

/** Each area lists its screens in its own screens.ts. */
export type ScreenTable = Record<string, ScreenRow>;

type PropsOf<Row extends ScreenRow> =
  ReturnType<Row['container']> extends (props: infer Props) => unknown ? Props : never;

export type ParamsOf<Table extends ScreenTable> = {
  [Name in keyof Table]: Table[Name]['path'] extends `${string}:id${string}`
    ? PropsOf<Table[Name]> & { id: number }
    : Omit<PropsOf<Table[Name]>, 'id'> | undefined;
};

/** What each screen is told. src/navigation/screens.ts fills it in from the areas' tables. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}
export type ScreenName = keyof ScreenParams;

export function isTab(screen: string): screen is Tab {
  return TABS.some((tab) => tab === screen);
}

type Destination = {
  [P in ScreenName]: undefined extends ScreenParams[P]
    ? [screen: P, params?: ScreenParams[P]]
    : [screen: P, params: ScreenParams[P]];
}[ScreenName];

export interface Go {
  /** Goes back to that screen if it is already open underneath. */
  to(...destination: Destination): void;
  /** Replaces this screen, so that Back does not return to a finished form. */
  instead(...destination: Destination): void;
  back(): void;
}

export function goWith(navigation: Pick<NavigationProp<ParamListBase>, 'dispatch' | 'goBack'>): Go {
  const to: Go['to'] = (...[screen, params]) => {
    const target = isTab(screen)
      ? { name: 'Tabs', params: { screen: screen, params } }
      : { name: screen, params };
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

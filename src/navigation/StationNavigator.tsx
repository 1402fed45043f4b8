import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { goWith, isTab, TABS, type ScreenName } from '../context/navigation';
import { useColors, useScheme } from '../design/theme';
import { useHeldWidth, useWindowSize } from '../design/windowSize';
import type { Role } from '../domain/records';
import { t } from '../i18n';
import { linkingFor, litTab, screensFor, tabsFor } from './linking';
import { Scene } from './Scene';
import { SCREENS } from './screens';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const BARE = { headerShown: false, animation: 'none' } as const;
// In a browser a card takes the size from the screen under it, whose List then draws every row. Scene hides it.
const STACKED = { ...BARE, presentation: Platform.OS === 'web' ? 'transparentModal' : 'card' } as const;
const TITLE = { formatter: () => t('common.appName') };
const HOME = { routes: [{ name: 'Tabs' }] };

function Screens({ role }: { role: Role }): ReactElement {
  const names = screensFor(role);
  return (
    <Stack.Navigator screenOptions={STACKED}>
      <Stack.Screen name="Tabs">
        {() => (
          <Tabs.Navigator screenOptions={BARE} tabBar={() => null} backBehavior="history">
            {/* The first is the role's home. */}
            {TABS.filter((tab) => names.includes(tab)).map((tab) => (
              <Tabs.Screen key={tab} name={tab} component={Scene} />
            ))}
          </Tabs.Navigator>
        )}
      </Stack.Screen>
      {names.map((name) => (isTab(name) ? null : <Stack.Screen key={name} name={name} component={Scene} />))}
    </Stack.Navigator>
  );
}

/** `resumed` keeps the path that the app was opened on. Otherwise a profile starts at its home. */
export function StationNavigator({ role, resumed }: { role: Role; resumed: boolean }): ReactElement {
  const navigation = useNavigationContainerRef<ParamListBase>();
  const { rail } = useWindowSize();
  const width = useHeldWidth();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const background = useColors().page;
  const [current, setCurrent] = useState<ScreenName>();
  const tabBar = (
    <TabBar
      tabs={tabsFor(role)}
      current={current && litTab(current)}
      // Going by way of the stack draws both navigators twice, so that is only for leaving a stacked screen.
      onOpen={(tab) =>
        current && isTab(current) ? navigation.navigate(tab) : goWith(navigation).to(tab as 'More')
      }
    />
  );
  const screens = useMemo(() => {
    const follow = (): void => {
      const name = navigation.getCurrentRoute()?.name;
      if (name && name in SCREENS) setCurrent(name as ScreenName);
    };
    return (
      <NavigationContainer
        ref={navigation}
        theme={{ ...base, colors: { ...base.colors, background } }}
        linking={linkingFor(role)}
        initialState={resumed ? undefined : HOME}
        documentTitle={TITLE}
        onReady={follow}
        onStateChange={follow}
      >
        <Screens role={role} />
      </NavigationContainer>
    );
  }, [navigation, base, background, role, resumed]);
  return (
    <View style={[styles.fill, rail && styles.besideRail, { width }]}>
      {rail && tabBar}
      <View style={styles.fill}>{screens}</View>
      {!rail && tabBar}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 }, besideRail: { flexDirection: 'row' } });

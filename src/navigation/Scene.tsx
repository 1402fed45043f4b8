import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { FrameSlots } from '../components/Frame';
import { noteFault } from '../context/faults';
import { isTab, useGo, type ScreenName } from '../context/navigation';
import { InViewContext, useCatchUp } from '../context/useLive';
import { ProfilePill } from '../features/people';
import { SampleBanner } from '../features/station';
import { SCREENS } from './screens';

/** Shows the route's screen, with what every top bar holds. */
export function Scene(): ReactElement {
  const { name, params } = useRoute();
  const inView = useIsFocused();
  const { isFocused } = useNavigation();
  const go = useGo();
  useCatchUp(inView);
  const slots = useMemo(
    () => ({ onBack: isTab(name) ? undefined : go.back, pill: <ProfilePill />, banner: <SampleBanner /> }),
    [name, go],
  );
  const screen = useMemo(() => {
    const Screen = SCREENS[name as ScreenName].container() as ComponentType<object>;
    // Another record's screen starts afresh, with nothing typed for the last one.
    return <Screen key={isTab(name) ? name : JSON.stringify(params)} {...params} />;
  }, [name, params]);
  return (
    <View style={[styles.scene, !inView && styles.covered]}>
      <InViewContext value={isFocused}>
        <FrameSlots value={slots}>
          <ErrorBoundary onFault={noteFault}>{screen}</ErrorBoundary>
        </FrameSlots>
      </InViewContext>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser keeps covered tabs in the page, where the Tab key would still reach them.
  covered: (Platform.OS === 'web' ? { visibility: 'hidden' } : {}) as ViewStyle,
});

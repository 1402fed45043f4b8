import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { memo, useMemo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { FrameSlots } from '../components/Frame';
import { Presence, unseen } from '../components/presence';
import { noteFault } from '../context/faults';
import { useLanguage } from '../context/language';
import { isTab, useGo, type ScreenName } from '../context/navigation';
import { InViewContext, useCatchUp } from '../context/useLive';
import { useWindowSize } from '../design/windowSize';
import { ProfilePill } from '../features/people';
import { SampleBanner } from '../features/station';
import { SCREENS } from './screens';

const RouteScreen = memo(function RouteScreen({
  name,
  params,
}: {
  name: string;
  params?: object;
}): ReactElement {
  useLanguage();
  const Screen = SCREENS[name as ScreenName].container() as ComponentType<object>;
  // Another record's screen starts afresh, with nothing typed for the last one.
  return <Screen key={isTab(name) ? name : JSON.stringify(params)} {...params} />;
});

/** Shows the route's screen, with what every top bar holds. */
export function Scene(): ReactElement {
  const { key, name, params } = useRoute();
  const inView = useIsFocused();
  const left = useNavigationState(({ routes, index }) => isTab(name) && routes[index]?.key !== key);
  const { rail } = useWindowSize();
  const { isFocused } = useNavigation();
  const go = useGo();
  useCatchUp(inView);
  const slots = useMemo(
    () => ({
      onBack: isTab(name) ? undefined : go.back,
      pill: <ProfilePill />,
      banner: <SampleBanner />,
      tabsBelow: !rail,
    }),
    [name, go, rail],
  );
  return (
    <View style={[styles.scene, !inView && unseen.covered]}>
      <InViewContext value={isFocused}>
        <FrameSlots value={slots}>
          <Presence value={inView ? 'shown' : left ? 'left' : 'covered'}>
            <ErrorBoundary onFault={noteFault}>
              <RouteScreen name={name} params={params} />
            </ErrorBoundary>
          </Presence>
        </FrameSlots>
      </InViewContext>
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { withStablePress } from '../components/stablePress';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import type { Tab } from '../context/navigation';
import { themed } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import { useKeyboardOpen, useWindowSize } from '../design/windowSize';
import { t } from '../i18n';
import { SCREENS } from './screens';

interface TabButtonProps {
  tab: Tab;
  label: string;
  lit: boolean;
  onPress: () => void;
}

const TabButton = withStablePress(function TabButton({
  tab,
  label,
  lit,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const { rail, wide, short } = useWindowSize();
  const tone = lit ? 'primary' : 'quiet';
  return (
    <Tap
      role="tab"
      label={label}
      aria-selected={lit}
      onPress={onPress}
      testID={`tab-${SCREENS[tab].path}`}
      style={[styles.tab, rail ? styles.inRail : styles.inLine, !rail && short && wide && styles.inShortLine]}
    >
      <View style={[styles.icon, lit && styles.lit]}>
        <Icon name={SCREENS[tab].icon} tone={tone} />
      </View>
      <Text look={wide ? 'label' : 'tab'} tone={tone} center maxFontSizeMultiplier={wide ? 1.2 : 1}>
        {label}
      </Text>
    </Tap>
  );
});

interface TabBarProps {
  tabs: readonly Tab[];
  current: Tab | undefined;
  onOpen: (tab: Tab) => void;
}

/** At the foot of a phone, and at the side of a tablet. It stays in view on every screen. */
export function TabBar({ tabs, current, onOpen }: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const { rail } = useWindowSize();
  const { top, bottom } = useSafeAreaInsets();
  if (useKeyboardOpen() && !rail) return null;
  if (tabs.length < 2) return rail ? null : <View style={{ height: bottom }} />;
  const list = (
    <View role="tablist" style={!rail && styles.line}>
      {tabs.map((tab) => (
        <TabButton
          key={tab}
          tab={tab}
          label={t(SCREENS[tab].label)}
          lit={tab === current}
          onPress={() => onOpen(tab)}
        />
      ))}
    </View>
  );
  if (!rail) {
    return (
      <View role="navigation" style={[styles.foot, { paddingBottom: bottom }]}>
        {list}
      </View>
    );
  }
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: top + space.md, paddingBottom: bottom }]}>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        {list}
      </ScrollView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  rail: { width: 108, backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.border },
  foot: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  line: { flexDirection: 'row' },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  inRail: { minHeight: 76 },
  inLine: { flexGrow: 1, minHeight: 60 },
  inShortLine: { flexDirection: 'row', minHeight: size.target },
  icon: { width: 48, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  lit: { backgroundColor: colors.primaryTint },
}));

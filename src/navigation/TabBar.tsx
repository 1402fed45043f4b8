import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import type { Tab } from '../context/navigation';
import { themed } from '../design/theme';
import { radius, space } from '../design/tokens';
import { useWindowSize } from '../design/windowSize';
import { t } from '../i18n';
import { SCREENS } from './screens';

function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setOpen(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setOpen(false));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  return open;
}

interface TabBarProps {
  tabs: readonly Tab[];
  current: Tab | undefined;
  onOpen: (tab: Tab) => void;
}

/** At the foot of a phone, and at the side of a tablet. It stays in view on every screen. */
export function TabBar({ tabs, current, onOpen }: TabBarProps): ReactElement | null {
  const styles = useStyles();
  const { rail, wide } = useWindowSize();
  const { top, bottom } = useSafeAreaInsets();
  if (useKeyboardOpen() && !rail) return null;
  if (tabs.length < 2) return rail ? null : <View style={{ height: bottom }} />;
  return (
    <View
      role="navigation"
      style={rail ? [styles.rail, { paddingTop: top + space.md }] : [styles.foot, { paddingBottom: bottom }]}
    >
      <View role="tablist" style={!rail && styles.line}>
        {tabs.map((tab) => {
          const { icon } = SCREENS[tab];
          const label = t(SCREENS[tab].label);
          const tone = tab === current ? 'primary' : 'quiet';
          return (
            <Tap
              key={tab}
              role="tab"
              label={label}
              aria-selected={tab === current}
              onPress={() => onOpen(tab)}
              testID={`tab-${SCREENS[tab].path}`}
              style={[styles.tab, rail ? styles.inRail : styles.inLine]}
            >
              <View style={[styles.icon, tab === current && styles.lit]}>
                <Icon name={icon} tone={tone} />
              </View>
              <Text look={wide ? 'label' : 'tab'} tone={tone} center maxFontSizeMultiplier={wide ? 1.2 : 1}>
                {label}
              </Text>
            </Tap>
          );
        })}
      </View>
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
  icon: { width: 48, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  lit: { backgroundColor: colors.primaryTint },
}));

import { createContext, memo, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from '../design/theme';
import { size, space } from '../design/tokens';
import { useKeyboardOpen, useWindowSize } from '../design/windowSize';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Filled } from './Scrolling';
import { Tap } from './Tap';
import { Text } from './Text';

/** On a phone, a title of more characters is set smaller, so that it needs neither cutting nor a tall bar. */
const LONG_TITLE = 32;

interface Slots {
  onBack?: () => void;
  pill?: ReactNode;
  banner?: ReactNode;
  /** The tabs lie under the page, and keep it clear of the system's bar. */
  tabsBelow?: boolean;
}

/** What navigation puts around every page. */
export const FrameSlots = createContext<Slots>({});

/** What the app adds to every top bar, whoever is signed in. */
export const FrameExtras = createContext<{ inBar?: ReactNode; underBar?: ReactNode }>({});

interface FrameProps {
  title: string;
  children: ReactNode;
}

/** For a screen with a layout of its own. Most screens use Page, SplitPage or FormPage. */
export function Frame({ title, children }: FrameProps): ReactElement {
  return (
    <BareFrame title={title}>
      <Filled>{children}</Filled>
    </BareFrame>
  );
}

const TopBar = memo(function TopBar({
  title,
  backLabel,
}: {
  title: string;
  backLabel: string;
}): ReactElement {
  const styles = useStyles();
  const { onBack, pill, banner } = useContext(FrameSlots);
  const { inBar, underBar } = useContext(FrameExtras);
  const { gutter, wide, short } = useWindowSize();
  const { top: paddingTop } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.ground, { paddingTop }]}>
      <View
        style={[
          styles.bar,
          short && styles.shortBar,
          { paddingLeft: onBack ? space.xs : gutter, paddingRight: gutter },
        ]}
      >
        {onBack && (
          <Tap label={backLabel} onPress={onBack} style={styles.back} testID="back">
            <Icon name="arrow-left" tone="onBar" size={24} />
          </Tap>
        )}
        <Text
          look={!wide && title.length > LONG_TITLE ? 'label' : 'heading'}
          tone="onBar"
          role="heading"
          fill
        >
          {title}
        </Text>
        {inBar}
        {pill}
      </View>
      {banner}
      {underBar}
    </View>
  );
});

/** A screen's top bar, and the room under it. */
export function BareFrame({ title, children }: FrameProps): ReactElement {
  const styles = useStyles();
  const { tabsBelow } = useContext(FrameSlots);
  const { bottom } = useSafeAreaInsets();
  // Android draws under its navigation bar. An open keyboard covers that bar itself.
  const paddingBottom = useKeyboardOpen() || tabsBelow ? 0 : bottom;
  return (
    <View style={[styles.page, { paddingBottom }]}>
      <TopBar title={title} backLabel={t('common.back')} />
      <View role="main" style={styles.page}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  ground: { backgroundColor: colors.bar },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 60,
    paddingVertical: space.xs,
  },
  shortBar: { minHeight: size.target, paddingVertical: 0 },
  back: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
}));

import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themed } from '../design/theme';
import { size, space } from '../design/tokens';
import { useWindowSize } from '../design/windowSize';
import { t } from '../i18n';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** On a phone, a title of more characters is set smaller, so that it needs neither cutting nor a tall bar. */
const LONG_TITLE = 32;

/** What navigation puts in every top bar. */
export const FrameSlots = createContext<{ onBack?: () => void; pill?: ReactNode; banner?: ReactNode }>({});

/** A screen's top bar, and the page under it. Most screens use Page, SplitPage or FormPage. */
export function Frame({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { onBack, pill, banner } = useContext(FrameSlots);
  const { gutter, wide } = useWindowSize();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={styles.page}>
      <View role="banner" style={[styles.ground, { paddingTop }]}>
        <View style={[styles.bar, { paddingLeft: onBack ? space.xs : gutter, paddingRight: gutter }]}>
          {onBack && (
            <Tap label={t('common.back')} onPress={onBack} style={styles.back} testID="back">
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
          {pill}
        </View>
        {banner}
      </View>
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
  back: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
}));

import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { themed, useColors } from '../../design/theme';
import { size, space } from '../../design/tokens';
import { t } from '../../i18n';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Stack } from '../Layout';
import { Text } from '../Text';
import { landingPlace } from './landingPlace';
import type { OrderedItem } from './props';
import type { Drag } from './useDrag';

interface DragRowProps extends OrderedItem {
  index: number;
  last: boolean;
  drag: Drag;
  move: (from: number, to: number) => void;
  measure: (id: OrderedItem['id'], height: number) => void;
  lift: () => void;
  drop: (from: number, to: number) => void;
}

export const DragRow = memo(function DragRow(props: DragRowProps): ReactElement {
  const { id, title, detail, index, last, drag, move, measure, lift, drop } = props;
  const { from, to, heights, touchedAt, pull, travel, scrolled, scrolledAtLift } = drag;
  const styles = useStyles();
  const { card, primaryTint } = useColors();

  const pan = useMemo(
    () =>
      Gesture.Pan()
        // Starts before the list's own scrolling would.
        .minDistance(1)
        // Measured from the touch: the gesture's own translation leaves out a quick first move.
        .onBegin((event) => {
          if (from.value < 0) touchedAt.value = event.absoluteY;
        })
        .onStart(() => {
          if (from.value >= 0) return;
          pull.value = 0;
          scrolledAtLift.value = scrolled.value;
          from.value = index;
          scheduleOnRN(lift);
        })
        .onUpdate((event) => {
          if (from.value === index) pull.value = event.absoluteY - touchedAt.value;
        })
        .onEnd((event, finished) => {
          if (from.value !== index) return;
          // Worked out afresh, because `to` can be a frame behind.
          const distance = event.absoluteY - touchedAt.value + scrolled.value - scrolledAtLift.value;
          scheduleOnRN(drop, index, finished ? landingPlace(heights.value, index, distance) : index);
        }),
    [index, from, heights, touchedAt, pull, scrolled, scrolledAtLift, lift, drop],
  );

  const placing = useAnimatedStyle(() => {
    const held = from.value === index;
    const room = heights.value[from.value] ?? 0;
    const givesWayUp = from.value < index && index <= to.value;
    const givesWayDown = to.value <= index && index < from.value;
    const shift = givesWayUp ? -room : givesWayDown ? room : 0;
    return {
      zIndex: held ? 1 : 0,
      backgroundColor: held ? primaryTint : card,
      transform: [{ translateY: held ? travel.value : shift }],
    };
  });

  const named = { name: title };
  return (
    <Animated.View
      style={[styles.row, placing]}
      onLayout={({ nativeEvent }) => measure(id, nativeEvent.layout.height)}
      testID="ordered-row"
    >
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.handle} testID="drag-handle">
          <Icon name="menu" tone="quiet" />
        </View>
      </GestureDetector>
      <Stack gap="none" fill style={styles.words}>
        <Text look="strong">{`${index + 1}. ${title}`}</Text>
        {detail ? (
          <Text look="caption" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <IconButton
        icon="arrow-up"
        label={t('runs.order.up', named)}
        disabled={index === 0}
        onPress={() => move(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('runs.order.down', named)}
        disabled={last}
        onPress={() => move(index, index + 1)}
      />
    </Animated.View>
  );
});

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  handle: { width: size.target, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  words: { paddingVertical: space.sm },
}));

import { useMemo } from 'react';
import Animated, {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

import { landingPlace } from './landingPlace';

/** A row this near the top or the bottom scrolls the list. */
const EDGE_PX = 56;
const SCROLL_PX_PER_MS = 0.6;
/** After a slow frame the list moves no further than after this long. */
const LONGEST_FRAME_MS = 50;

export interface Drag {
  /** The place of the row that is held, or −1. */
  from: SharedValue<number>;
  heights: SharedValue<number[]>;
  /** Where on the screen the finger came down, and how far it has moved since. */
  touchedAt: SharedValue<number>;
  pull: SharedValue<number>;
  scrolled: SharedValue<number>;
  scrolledAtLift: SharedValue<number>;
  /** How far the row has moved along the list, and where it would land. */
  travel: DerivedValue<number>;
  to: DerivedValue<number>;
}

interface Dragging {
  drag: Drag;
  scroller: AnimatedRef<Animated.ScrollView>;
  viewport: SharedValue<number>;
  onScroll: ScrollHandlerProcessed;
  watchEdges: (on: boolean) => void;
}

function heightBefore(heights: number[], place: number): number {
  'worklet';
  let sum = 0;
  for (let index = 0; index < place; index++) sum += heights[index] ?? 0;
  return sum;
}

function withinList(heights: number[], from: number, distance: number): number {
  'worklet';
  const below = heightBefore(heights, heights.length) - heightBefore(heights, from + 1);
  return Math.max(-heightBefore(heights, from), Math.min(below, distance));
}

/** The state of a drag, kept on the UI thread, and the scrolling at the edges. */
export function useDrag(): Dragging {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const viewport = useSharedValue(0);
  const from = useSharedValue(-1);
  const heights = useSharedValue<number[]>([]);
  const pull = useSharedValue(0);
  const scrolled = useSharedValue(0);
  const scrolledAtLift = useSharedValue(0);
  const touchedAt = useSharedValue(0);

  const travel = useDerivedValue(() =>
    withinList(heights.value, from.value, pull.value + scrolled.value - scrolledAtLift.value),
  );
  const to = useDerivedValue(() =>
    from.value < 0 ? -1 : landingPlace(heights.value, from.value, travel.value),
  );
  const onScroll = useAnimatedScrollHandler((event) => void (scrolled.value = event.contentOffset.y));

  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (from.value < 0) return;
    const top = heightBefore(heights.value, from.value) - scrolledAtLift.value + pull.value;
    const bottom = top + (heights.value[from.value] ?? 0);
    const up = top < EDGE_PX && pull.value < 0;
    const down = bottom > viewport.value - EDGE_PX && pull.value > 0;
    if (!up && !down) return;
    const step = (up ? -1 : 1) * SCROLL_PX_PER_MS * Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    const furthest = heightBefore(heights.value, heights.value.length) - viewport.value;
    scrolled.value = Math.max(0, Math.min(furthest, scrolled.value + step));
    scrollTo(scroller, 0, scrolled.value, false);
  }, false);

  const drag = useMemo(
    () => ({ from, heights, touchedAt, pull, scrolled, scrolledAtLift, travel, to }),
    [from, heights, touchedAt, pull, scrolled, scrolledAtLift, travel, to],
  );
  return { drag, scroller, viewport, onScroll, watchEdges: setActive };
}

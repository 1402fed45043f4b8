import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DayBarsProps } from './DayBars';
import { lazyPart } from './lazyPart';

const DayBars = lazyPart(() => import('./DayBars'));

const HEIGHT = 220;

/** One bar a day, on an axis from zero, as wide as its parent. */
export function DayChart(props: Omit<DayBarsProps, 'width' | 'height'>): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && <DayBars {...props} width={width} height={HEIGHT} />}
    </View>
  );
}

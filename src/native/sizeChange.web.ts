import { useEffectEvent, useLayoutEffect, type RefObject } from 'react';
import type { LayoutChangeEvent, View, ViewProps } from 'react-native';

/** react-native-web's own `onLayout` measures every ancestor too, and reports late, when the view may be gone. */
export function useSizeChange(view: RefObject<View | null>, onLayout: ViewProps['onLayout']): undefined {
  const tell = useEffectEvent((layout: DOMRect) =>
    onLayout?.({ nativeEvent: { layout } } as unknown as LayoutChangeEvent),
  );
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && tell(entry.contentRect));
    observer.observe(view.current as unknown as Element);
    return () => observer.disconnect();
  }, [view]);
}

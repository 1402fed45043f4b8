import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';

/** A control that is drawn again only when it would look different. A new `onPress` alone is not a reason. */
export function withStablePress<Props extends { onPress: () => void }>(
  Control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const Kept = memo(Control);
  return function StablePress(props) {
    const latest = useRef(props.onPress);
    useLayoutEffect(() => void (latest.current = props.onPress));
    const onPress = useCallback(() => latest.current(), []);
    return <Kept {...props} onPress={onPress} />;
  };
}

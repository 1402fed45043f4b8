import { memo, type ReactElement } from 'react';

import { useStableCallback } from './useStableCallback';

/** A control that is drawn again only when it would look different. A new `onPress` alone is not a reason. */
export function withStablePress<Props extends { onPress: () => void }>(
  Control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const Kept = memo(Control);
  return function StablePress(props) {
    return <Kept {...props} onPress={useStableCallback(props.onPress)} />;
  };
}

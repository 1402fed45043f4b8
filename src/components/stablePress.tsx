import { memo, type ReactElement } from 'react';

import { i18n } from '../i18n';
import { useStableCallback } from './useStableCallback';

/**
 * A control that is drawn again only when it would look different: with other props, or in another language.
 * A new `onPress` alone is not a reason.
 */
export function withStablePress<Props extends { onPress: () => void }>(
  Control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const Kept = memo<Props & { language: string }>(Control);
  return function StablePress(props) {
    return <Kept {...props} language={i18n.language} onPress={useStableCallback(props.onPress)} />;
  };
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { size, space } from '../design/tokens';
import { DialogHost } from './dialogs/DialogHost';
import { Notice } from './Notice';

const HOLDER = { pointerEvents: 'none', width: '92%', maxWidth: size.form * 0.75 } as const;

const KINDS: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <View style={HOLDER}>{isVisible && <Notice tone="success" text={text1} testID="toast" />}</View>
  ),
};

/** Says that something was saved. A failure is a Notice, which stays until it is dealt with. */
export function announce(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2000 });
}

/**
 * What is drawn over every screen: the dialogs, and toasts. Toasts show over the top bar, where they cover no
 * amount, and taps pass through them.
 */
export function Overlays(): ReactElement {
  return (
    <>
      <Toast config={KINDS} topOffset={useSafeAreaInsets().top + space.sm} />
      <DialogHost />
    </>
  );
}

import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { size, space } from '../design/tokens';
import { DialogHost } from './dialogs/DialogHost';
import { Notice } from './Notice';

const HOLDER = { pointerEvents: 'none', width: '92%', maxWidth: size.form * 0.75 } as const;

const KINDS: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <View style={HOLDER}>{isVisible && <Notice tone="success" text={text1} testID="toast" />}</View>
  ),
};

const useLatest = create<{ text?: string }>(() => ({}));

/** Says that something was saved. A failure is a Notice, which stays until it is dealt with. */
export function announce(text: string): void {
  useLatest.setState({ text });
}

/** Mounted for the first toast, since the library's animations would slow the launch. */
function Toasts(): ReactElement | null {
  const latest = useLatest();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (latest.text) Toast.show({ type: 'success', text1: latest.text, visibilityTime: 2000 });
  }, [latest]);
  useEffect(() => () => useLatest.setState({ text: undefined }), []);
  return latest.text ? <Toast config={KINDS} topOffset={top + space.sm} /> : null;
}

/**
 * What is drawn over every screen: the dialogs, and toasts. Toasts show over the top bar, where they cover no
 * amount, and taps pass through them.
 */
export function Overlays(): ReactElement {
  return (
    <>
      <Toasts />
      <DialogHost />
    </>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { useColors } from '../design/theme';
import { t } from '../i18n';
import type { Ink } from './Text';
import { useTimePassed } from './useTimePassed';

/** Longer than the pause after a tap, so that a quick save shows no spinner. */
const SLOW_MS = 700;

const useWaitingSaves = create(() => 0);

/** Makes busy buttons show their spinner at once, until the returned function is called. */
export function showWaiting(): () => void {
  useWaitingSaves.setState((count) => count + 1);
  return () => useWaitingSaves.setState((count) => count - 1);
}

/** Mounted while its button is busy. It shows once a save has to wait, or any other work is slow. */
export function SaveSpinner({ ink }: { ink: Ink }): ReactElement | null {
  const color = useColors()[ink];
  const waiting = useWaitingSaves((count) => count > 0);
  const slow = useTimePassed(SLOW_MS);
  if (!waiting && !slow) return null;
  return (
    <ActivityIndicator
      aria-label={t('common.working')}
      color={color}
      size={16}
      style={styles.corner}
      testID="working"
    />
  );
}

// It takes no room, so that no label wraps and no button moves under a finger.
const styles = StyleSheet.create({ corner: { position: 'absolute', right: 2, alignSelf: 'center' } });

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themed } from '../design/theme';
import { radius } from '../design/tokens';

interface ProgressBarProps {
  label: string;
  done: number;
  total: number;
  /** Drawn in red after the part that is done. */
  failed?: number;
}

export function ProgressBar({ label, done, total, failed = 0 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const share = (part: number): `${number}%` => `${total > 0 ? (100 * part) / total : 0}%`;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.done, { width: share(done) }]} />
      <View style={[styles.failed, { width: share(failed) }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: {
    flexDirection: 'row',
    height: 10,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  done: { backgroundColor: colors.primary },
  failed: { backgroundColor: colors.danger },
}));

import type { ReactElement } from 'react';

import { themed } from '../design/theme';
import { radius, size, space } from '../design/tokens';
import type { ButtonProps } from './Button';
import { Inline } from './Layout';
import { SaveSpinner } from './SaveSpinner';
import { Tap } from './Tap';
import { Text } from './Text';

interface RecordButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'busy' | 'testID'> {
  /** What the tap will record. */
  detail: string;
}

/** A 64 px main action that saves at once, and so spells out what it saves. */
export function RecordButton({ label, detail, busy, ...tap }: RecordButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap {...tap} label={null} disabled={busy} style={styles.button}>
      <Inline style={styles.label}>
        <Text look="heading" tone="onSolid" center>
          {label}
        </Text>
        {busy && <SaveSpinner ink="onSolid" />}
      </Inline>
      <Text tone="onSolid" center>
        {detail}
      </Text>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  label: { justifyContent: 'center' },
  button: {
    minHeight: size.wetTarget,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.primary,
  },
}));

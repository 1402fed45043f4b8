import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themed } from '../../design/theme';
import { radius, size, space } from '../../design/tokens';
import { Stack } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';
import type { FieldProps } from './Field';

export interface ToggleProps extends Pick<FieldProps, 'label' | 'hint' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole line takes the tap. */
export function Toggle({ label, hint, value, onChange, testID }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      label={label}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      testID={testID}
      style={styles.line}
    >
      <Stack gap="none" fill>
        <Text>{label}</Text>
        {hint ? (
          <Text look="caption" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target },
  track: { width: 52, padding: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.card },
}));

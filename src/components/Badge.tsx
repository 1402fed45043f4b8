import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../design/theme';
import { radius, space, type Tone } from '../design/tokens';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'quiet',
  testID,
}: {
  label: string;
  tone?: Tone;
  testID?: string;
}): ReactElement {
  return (
    <View testID={testID} style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Text look="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.field,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 2,
    maxWidth: '100%',
  },
});

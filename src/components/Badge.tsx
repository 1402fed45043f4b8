import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../design/theme';
import { radius, space, type Tone } from '../design/tokens';
import { Words } from './Text';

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
      <Words look="label" tone={tone}>
        {label}
      </Words>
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

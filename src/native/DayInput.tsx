import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { dayOf, type Day } from '../domain/days';
import type { DayInputProps } from './dayInputProps';

/** Local noon, so that no time zone moves the day. */
const noonOf = (day: Day): Date => new Date(`${day}T12:00:00`);

export function DayInput({
  label,
  value,
  shown,
  onChange,
  latest,
  testID,
  ...look
}: DayInputProps): ReactElement {
  const picker = {
    mode: 'date',
    value: noonOf(value),
    maximumDate: latest ? new Date(`${latest}T23:59:59`) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  } as const;
  if (Platform.OS === 'ios') {
    return (
      <View style={[look.boxStyle, styles.box]}>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant={look.scheme}
          accessibilityLabel={label}
          testID={testID}
        />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      testID={testID}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[look.boxStyle, styles.box]}
    >
      <Text style={look.textStyle}>{shown}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'flex-start', justifyContent: 'center' } });

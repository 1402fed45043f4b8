import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

import type { Day } from '../domain/days';

export interface DayInputProps {
  label: string;
  value: Day;
  /** The value in words, where the platform does not draw it. */
  shown: string;
  onChange: (day: Day) => void;
  latest?: Day;
  scheme: 'light' | 'dark';
  boxStyle: StyleProp<ViewStyle>;
  textStyle: TextStyle;
  testID?: string;
}

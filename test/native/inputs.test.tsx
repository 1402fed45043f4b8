import { expect, it, jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { DayInput } from '../../src/native/DayInput';
import { buzzSaved } from '../../src/native/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(),
}));

it('opens the date picker at local noon, and reads back the local day', () => {
  const onChange = jest.fn();
  const look = { scheme: 'light', boxStyle: {}, textStyle: {} } as const;
  render(
    <DayInput label="Date" value="2027-01-15" shown="Jan 15" onChange={onChange} testID="day" {...look} />,
  );
  const field = screen.getByTestId('day');
  fireEvent.press(field);
  const picker =
    Platform.OS === 'ios' ? field.props : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

  expect(picker.value).toEqual(new Date('2027-01-15T12:00:00+08:00'));
  // Half past midnight in Manila is still the day before in UTC.
  picker.onValueChange({}, new Date('2027-02-01T00:30:00+08:00'));
  expect(onChange).toHaveBeenCalledWith('2027-02-01');
});

it('takes no notice of a tablet that cannot vibrate', () => {
  const refused = Promise.reject(new Error('No motor'));
  const handled = jest.spyOn(refused, 'catch');
  jest.mocked(notificationAsync).mockReturnValueOnce(refused);
  buzzSaved();
  expect(handled).toHaveBeenCalled();
});

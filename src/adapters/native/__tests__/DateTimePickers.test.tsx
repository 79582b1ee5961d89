import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { formatDay, formatTime } from '@/utils/format';

import { AndroidDateTimePicker } from '../DateTimePickers';

const value = new Date(2027, 9, 9, 14, 0);
const pickedDate = new Date(2027, 9, 10, 15, 0);

it.each([
  ['date', formatDay(value)],
  ['time', formatTime(value)],
])('reports the choice made in Android’s %s dialog', (mode, label) => {
  jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation((dialog) => {
    if (dialog.mode === mode) dialog.onValueChange({}, pickedDate);
  });
  const onChange = jest.fn();
  render(<AndroidDateTimePicker accessibilityLabel="Return" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByText(label));
  expect(onChange).toHaveBeenCalledWith(pickedDate);
});

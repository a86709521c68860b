import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AppearanceProvider } from '../../store/AppearanceProvider';
import { DatePicker } from '../DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('../../store/TodayProvider', () => ({ useToday: () => '2027-05-13' }));

function renderPicker(props) {
  const onConfirm = jest.fn();
  render(
    <AppearanceProvider appearance="light">
      <DatePicker title="Hire date" onConfirm={onConfirm} onCancel={jest.fn()} {...props} />
    </AppearanceProvider>,
  );
  return onConfirm;
}

function getNativeProps() {
  const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return nativePicker.mock.lastCall[0];
}

async function confirmSelection(selection) {
  act(() => getNativeProps().onValueChange({}, selection));
  if (Platform.OS === 'ios') await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test("a date is confirmed as the day shown, whatever the phone's time zone", async () => {
  const onConfirm = renderPicker({ mode: 'date', value: '2027-05-06' });

  await confirmSelection(new Date(2027, 5, 1, 0, 0));

  expect(onConfirm).toHaveBeenCalledWith('2027-06-01');
});

test('a time is confirmed on the 24-hour clock', async () => {
  const onConfirm = renderPicker({ mode: 'time', value: '09:00' });

  await confirmSelection(new Date(2027, 4, 13, 15, 30));

  expect(onConfirm).toHaveBeenCalledWith('15:30');
});

test('without a value, it opens on the allowed date nearest to today', () => {
  renderPicker({ mode: 'date', minimumDate: '2027-08-01' });

  expect(getNativeProps().value).toEqual(new Date(2027, 7, 1, 12));
});

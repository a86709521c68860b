import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

const TEST_ID = 'date-picker';

/** Stands in for the system's date and time picker. */
export function FakeDatePicker(pickerProps) {
  return <View testID={TEST_ID} pickerProps={pickerProps} />;
}

/** Resolves to the props of the open picker. */
export async function findDatePickerProps() {
  const picker = await screen.findByTestId(TEST_ID, { includeHiddenElements: true });
  return picker.props.pickerProps;
}

/** Confirms `value`, a `YYYY-MM-DD` date or an `HH:MM` time, in the open picker. */
export async function pickDate(value) {
  const { minimumDate, maximumDate, onConfirm } = await findDatePickerProps();
  if (value < minimumDate || value > maximumDate) {
    throw new RangeError(
      `${value} is outside the picker's range, ${minimumDate} to ${maximumDate}.`,
    );
  }
  await act(async () => onConfirm(value));
}

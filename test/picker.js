import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

function findItemIndex(picker, optionLabel) {
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (index === -1) throw new Error(`The picker has no option labelled "${optionLabel}".`);
  return index;
}

/** Selects the option `optionLabel` in the `PickerField` named `label`, by the native events. */
export async function pickOption(user, label, optionLabel) {
  if (Platform.OS === 'android') {
    const dropdown = screen.getByLabelText(label);
    fireEvent(dropdown, 'select', {
      nativeEvent: { position: findItemIndex(dropdown, optionLabel) },
    });
    return;
  }
  await user.press(screen.getByLabelText(new RegExp(`^${label}(,|$)`)));
  const wheel = screen.getAllByLabelText(label).find((element) => element.props.items);
  const newIndex = findItemIndex(wheel, optionLabel);
  fireEvent(wheel, 'change', {
    nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value },
  });
  await user.press(screen.getByRole('button', { name: 'Done' }));
}

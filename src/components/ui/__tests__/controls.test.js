import { screen } from '@testing-library/react-native';

import { ChipGroup, ProgressBar, SegmentedControl, Stepper, SwatchPicker, SwitchRow } from '..';
import { renderComponent } from './renderComponent';

const OPTIONS = [
  { value: 0, label: 'Red', color: '#EF4444' },
  { value: 1, label: 'Green', color: '#22C55E' },
  { value: 2, label: 'Blue', color: '#3B82F6' },
];

async function renderControl(Control, props) {
  const onChange = jest.fn();
  const { user } = await renderComponent(<Control onChange={onChange} {...props} />);
  return { user, onChange };
}

describe.each(Object.entries({ ChipGroup, SegmentedControl, SwatchPicker }))(
  '%s',
  (_name, Control) => {
    test('checks only the option of its value', async () => {
      await renderControl(Control, { options: OPTIONS, value: 0 });

      expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Red');
    });

    test('reports the value of the pressed option', async () => {
      const { user, onChange } = await renderControl(Control, { options: OPTIONS, value: 0 });

      await user.press(screen.getByRole('radio', { name: 'Blue' }));

      expect(onChange).toHaveBeenCalledWith(2);
    });
  },
);

describe('SwitchRow', () => {
  test('toggles on a press anywhere in the row', async () => {
    const { user, onChange } = await renderControl(SwitchRow, { title: 'Reminders', value: true });

    await user.press(screen.getByRole('switch', { name: 'Reminders', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});

describe('Stepper', () => {
  test('stops at the maximum when a step would pass it', async () => {
    const { user, onChange } = await renderControl(Stepper, { label: 'days', value: 7, max: 7.5 });

    await user.press(screen.getByRole('button', { name: 'Increase days' }));

    expect(onChange).toHaveBeenCalledWith(7.5);
  });

  test('disables the minus button at the minimum', async () => {
    await renderControl(Stepper, { label: 'days', value: 0 });

    expect(screen.getByRole('button', { name: 'Decrease days' })).toBeDisabled();
  });
});

describe('ProgressBar', () => {
  test.each([
    { value: 10, max: 40, expected: 25 },
    { value: 6, max: 5, expected: 100 },
    { value: -1, max: 5, expected: 0 },
    { value: 0, max: 0, expected: 0 },
  ])('shows $value of $max as $expected percent', async ({ value, max, expected }) => {
    await renderComponent(<ProgressBar label="Used" value={value} max={max} />);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
  });
});

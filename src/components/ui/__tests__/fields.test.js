import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { pickOption } from '../../../../test/picker';
import { Button, DateField, FormField, PickerField, TextField } from '..';
import { pickDate } from '../../../../test/datePicker';
import { renderComponent } from './renderComponent';

describe('TextField', () => {
  test('replaces the hint with the error', async () => {
    await renderComponent(<TextField label="Hours" hint="0.5 to 12" error="Enter a number" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
    expect(screen.queryByText('0.5 to 12')).not.toBeOnTheScreen();
  });

  test('announces its error to screen readers', async () => {
    await renderComponent(<TextField label="Hours" error="Too many hours" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Too many hours');
  });

  test('hides a password until Show password is pressed', async () => {
    const { user } = await renderComponent(<TextField label="Password" secureTextEntry />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await user.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('PickerField', () => {
  const options = [
    { value: 1, label: '1 hour' },
    { value: 2, label: '2 hours' },
  ];

  test('reports the picked value in its own type', async () => {
    const onChange = jest.fn();
    const { user } = await renderComponent(
      <PickerField label="Hours" options={options} value={1} onChange={onChange} />,
    );

    await pickOption(user, 'Hours', '2 hours');

    expect(onChange.mock.calls).toEqual([[2]]);
  });

  test('can pick the first option when it has no value', async () => {
    const onChange = jest.fn();
    const { user } = await renderComponent(
      <PickerField label="Hours" options={options} value={null} onChange={onChange} />,
    );

    await pickOption(user, 'Hours', '1 hour');

    expect(onChange).toHaveBeenLastCalledWith(1);
  });
});

describe('DateField', () => {
  test('reads its label and its date', async () => {
    await renderComponent(<DateField label="Hire date" value="2024-04-01" />);

    expect(screen.getByRole('button')).toHaveAccessibleName('Hire date, Mon, 1 Apr 2024');
  });

  test('reports the confirmed date and closes the picker', async () => {
    const onChange = jest.fn();
    const { user } = await renderComponent(<DateField label="Hire date" onChange={onChange} />);

    await user.press(screen.getByRole('button', { name: 'Hire date' }));
    await pickDate('2025-10-01');

    expect(onChange).toHaveBeenCalledWith('2025-10-01');
    expect(screen.queryByTestId('date-picker')).not.toBeOnTheScreen();
  });
});

describe('FormField', () => {
  function NoteForm({ onSubmit }) {
    const { control, handleSubmit } = useForm({ defaultValues: { text: '' } });
    return (
      <>
        <FormField
          component={TextField}
          control={control}
          name="text"
          label="Note"
          rules={{ required: 'Enter a note' }}
        />
        <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      </>
    );
  }

  test('submits the typed text', async () => {
    const onSubmit = jest.fn();
    const { user } = await renderComponent(<NoteForm onSubmit={onSubmit} />);

    await user.paste(screen.getByLabelText('Note'), 'Kanazawa');
    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(onSubmit).toHaveBeenCalledWith({ text: 'Kanazawa' });
  });

  test('shows the message of a failed rule', async () => {
    const { user } = await renderComponent(<NoteForm onSubmit={jest.fn()} />);

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a note');
  });
});

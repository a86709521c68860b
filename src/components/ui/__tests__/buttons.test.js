import { act, screen } from '@testing-library/react-native';

import { AppPressable, Button, ListRow } from '..';
import { renderComponent } from './renderComponent';

describe('AppPressable', () => {
  test('ignores a second press while the first is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    const { user } = await renderComponent(<AppPressable label="Save" onPress={onPress} />);

    await user.press(screen.getByRole('button'));
    await user.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a press again once the first has settled', async () => {
    let resolvePress;
    const onPress = jest.fn(() => new Promise((resolve) => (resolvePress = resolve)));
    const { user } = await renderComponent(<AppPressable label="Save" onPress={onPress} />);

    await user.press(screen.getByRole('button'));
    await act(async () => resolvePress());
    await user.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test('calls a synchronous handler for every press, without arguments', async () => {
    const onPress = jest.fn();
    const { user } = await renderComponent(<AppPressable label="Next" onPress={onPress} />);

    await user.press(screen.getByRole('button'));
    await user.press(screen.getByRole('button'));

    expect(onPress.mock.calls).toEqual([[], []]);
  });

  test('has a target of at least 44 points', async () => {
    await renderComponent(<AppPressable label="Next" />);

    expect(screen.getByRole('button')).toHaveStyle({ minWidth: 44, minHeight: 44 });
  });
});

describe('Button', () => {
  test('is busy and cannot be pressed while pending', async () => {
    const onPress = jest.fn();
    const { user } = await renderComponent(<Button label="Save" pending onPress={onPress} />);

    await user.press(screen.getByRole('button', { name: 'Save', busy: true }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('ListRow', () => {
  test('reads all of its text as one label, a value of 0 included', async () => {
    await renderComponent(
      <ListRow title="Comp days" subtitle="1 taken" value={0} onPress={jest.fn()} />,
    );

    expect(screen.getByRole('button')).toHaveAccessibleName('Comp days, 1 taken, 0');
  });

  test('says that a locked row requires Premium', async () => {
    await renderComponent(<ListRow title="Colours" locked onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveAccessibleName('Colours, Premium required');
  });
});

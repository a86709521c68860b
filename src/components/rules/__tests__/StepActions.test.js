import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { StepActions } from '../StepActions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [200, 0],
  [400, 1],
])('a press %d ms after a step appears is handled %d times', (elapsedMs, expectedCallCount) => {
  const onPress = jest.fn();
  render(
    <StepActions>
      <Pressable role="button" onPress={onPress} />
    </StepActions>,
  );
  act(() => jest.advanceTimersByTime(elapsedMs));

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});

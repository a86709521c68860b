import { act, render, screen } from '@testing-library/react-native';

import { DoubleTapGuard } from '../DoubleTapGuard';

jest.useFakeTimers();

test('covers a new screen for the length of a double tap', () => {
  render(<DoubleTapGuard />);

  act(() => jest.advanceTimersByTime(299));

  expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
});

test('uncovers the screen afterwards', () => {
  render(<DoubleTapGuard />);

  act(() => jest.advanceTimersByTime(300));

  expect(screen.queryByTestId('double-tap-guard')).not.toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '../FormScrollView';
import { renderComponent } from './renderComponent';

/** Renders a form whose focused input has the mutable frame `input`, above an open keyboard. */
async function renderForm(input) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, input.top, 300, input.height),
  });
  await renderComponent(<FormScrollView testID="form" />);

  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.props.innerViewRef.current = {};
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  return { scrollTo: scrollView.instance.scrollTo };
}

test('scrolls to a focused input that the keyboard would cover', async () => {
  const { scrollTo } = await renderForm({ top: 400, height: 50 });

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 190 });
});

test('follows a multiline input that grows below the keyboard', async () => {
  const input = { top: 200, height: 50 };
  const { scrollTo } = await renderForm(input);

  input.height = 110;
  fireEvent(screen.getByTestId('form'), 'contentSizeChange', 300, 500);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 50 });
});

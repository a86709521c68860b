import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ConfirmDialog, SheetModal, showToast, stackToast, ToastHost } from '..';
import { renderComponent } from './renderComponent';

describe('SheetModal', () => {
  async function renderSheet() {
    const onClose = jest.fn();
    const { user } = await renderComponent(<SheetModal title="Language" onClose={onClose} />);
    return { user, onClose };
  }

  function swipeSheet(event) {
    return act(async () => fireGestureHandler(getByGestureTestId('sheet-swipe'), [event]));
  }

  test('closes on a press outside', async () => {
    const { user, onClose } = await renderSheet();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("closes on Android's back button", async () => {
    const { onClose } = await renderSheet();

    fireEvent(screen.getByText('Language'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a long drag', { translationY: 200, velocityY: 0 }],
    ['a fast swipe', { translationY: 30, velocityY: 1500 }],
  ])('closes on %s', async (_name, event) => {
    const { onClose } = await renderSheet();

    await swipeSheet(event);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('stays open after a short, slow drag', async () => {
    const { onClose } = await renderSheet();

    await swipeSheet({ translationY: 30, velocityY: 100 });

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('ConfirmDialog', () => {
  async function renderDialog(props) {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    const { user } = await renderComponent(
      <ConfirmDialog title="Delete this entry?" confirmLabel="Delete" {...handlers} {...props} />,
    );
    return { user, ...handlers };
  }

  test('renders nothing while it is not visible', async () => {
    await renderDialog({ visible: false });

    expect(screen.queryByText('Delete this entry?')).not.toBeOnTheScreen();
  });

  test('confirms with its confirm button', async () => {
    const { user, onConfirm } = await renderDialog();

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  test("cancels on a screen reader's escape gesture", async () => {
    const { onCancel } = await renderDialog();

    fireEvent(screen.getByText('Delete this entry?'), 'accessibilityEscape');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('cannot be cancelled while pending', async () => {
    const { user, onCancel } = await renderDialog({ pending: true });

    await user.press(screen.getByRole('button', { name: 'Cancel' }));
    fireEvent(screen.getByText('Delete this entry?'), 'accessibilityEscape');

    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('showToast', () => {
  // The slide animation updates state from a timer.
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('shows and announces its message', async () => {
    await renderComponent(<ToastHost />);

    await act(async () => showToast({ message: 'Leave added' }));

    expect(screen.getByRole('status')).toHaveTextContent('Leave added');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Leave added');
  });

  test('disappears after four seconds', async () => {
    await renderComponent(<ToastHost />);
    await act(async () => showToast({ message: 'Leave added' }));

    await act(async () => jest.advanceTimersByTime(4000));

    expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  });

  test('removes its action once that has run', async () => {
    const onPress = jest.fn();
    const { user } = await renderComponent(<ToastHost />);
    await act(async () =>
      showToast({ message: 'Leave added', action: { label: 'Undo', onPress } }),
    );

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('does not give up a press on its action to the swipe responder', async () => {
    await renderComponent(<ToastHost />);
    const action = { label: 'Undo', onPress: jest.fn() };
    await act(async () => showToast({ message: 'Leave added', action }));

    const button = screen.getByRole('button', { name: 'Undo' });

    expect(button.props.onResponderTerminationRequest()).toBe(false);
  });

  test('stays in place under a stacked toast', async () => {
    await renderComponent(<ToastHost />);
    await act(async () => showToast({ message: 'Leave added' }));

    await act(async () => stackToast({ message: 'Sync failed' }));

    const [upperToast, lowerToast] = screen.getAllByRole('status');
    expect(upperToast).toHaveTextContent('Sync failed');
    expect(lowerToast).toHaveTextContent('Leave added');
  });

  test('does not return with a toast that is stacked after it has disappeared', async () => {
    await renderComponent(<ToastHost />);
    await act(async () => showToast({ message: 'Leave added' }));
    await act(async () => jest.advanceTimersByTime(4000));

    await act(async () => stackToast({ message: 'Sync failed' }));

    expect(screen.getByRole('status')).toHaveTextContent('Sync failed');
  });
});

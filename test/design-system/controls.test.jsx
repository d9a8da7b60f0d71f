import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Image } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import {
  Avatar,
  Button,
  ListRow,
  OptionSheet,
  Sheet,
  SheetUnderlay,
  showToast,
  SwipeRow,
  TextField,
  ToastHost,
} from '../../src/design-system';

test('a loading button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('an avatar loads the next URL after an image has failed', () => {
  render(<Avatar name="nora" imageUrl="https://cdn.example.com/expired.jpg" />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  screen.rerender(<Avatar name="theo" imageUrl="https://cdn.example.com/theo.jpg" />);

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe('https://cdn.example.com/theo.jpg');
});

test('a text field counts an emoji as one character', () => {
  render(<TextField label="Tag" value="vip🔥" characterLimit={24} />);

  expect(screen.getByText('4/24')).toBeOnTheScreen();
});

test('a text field announces its error on iOS', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  render(<TextField label="Email" value="" error="Enter your email" />);

  expect(announce).toHaveBeenCalledWith('Enter your email', { queue: true });
});

test('a secure text field reveals its text on request', () => {
  render(<TextField label="Password" value="secret" isSecure />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test("a sheet consumes Android's back button to close", () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isOpen title="Filter" onClose={onClose} />);
  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 0],
  [false, 1],
])('with isOpen=%s, a screen reader reaches %i buttons behind a sheet', (isOpen, buttonCount) => {
  render(
    <>
      <SheetUnderlay>
        <Button label="Archive" />
      </SheetUnderlay>
      <Sheet isOpen={isOpen} title="Filter" onClose={jest.fn()} />
    </>,
  );

  expect(screen.queryAllByRole('button', { name: 'Archive' })).toHaveLength(buttonCount);
});

test('an option sheet reports the chosen value and closes', () => {
  const onSelect = jest.fn();
  const onClose = jest.fn();
  const options = [{ value: 'dm', label: 'DM' }];
  render(
    <OptionSheet isOpen title="Source" options={options} onSelect={onSelect} onClose={onClose} />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'DM' }));

  expect(onSelect).toHaveBeenCalledWith('dm');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a swipe row offers its action to screen readers', () => {
  const onAction = jest.fn();
  render(
    <SwipeRow actionLabel="Archive" actionIcon="archive-outline" onAction={onAction}>
      {(accessibilityProps) => (
        <ListRow title="nora.bakes" onPress={jest.fn()} {...accessibilityProps} />
      )}
    </SwipeRow>,
    { wrapper: GestureHandlerRootView },
  );

  fireEvent(screen.getByRole('button', { name: 'nora.bakes' }), 'accessibilityAction');

  expect(onAction).toHaveBeenCalledTimes(1);
});

test('a toast runs its action and disappears', () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Archived', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Archived')).toBeNull();
});

test('a toast appears above the keyboard', () => {
  useKeyboardState.mockImplementationOnce((select) => select({ isVisible: true, height: 300 }));

  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});

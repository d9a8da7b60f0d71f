import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is in the top sheet. */
export async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses `element`, and resolves once the updates that it causes have rendered. */
export function pressElement(element) {
  return act(async () => fireEvent.press(element));
}

/** Presses the one control whose accessibility label matches `label`. */
export function pressButton(label) {
  return pressElement(screen.getByLabelText(label));
}

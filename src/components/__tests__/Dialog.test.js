import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import Dialog from '../Dialog';
import DialogWindow from '../DialogWindow';

function createSharedWindow(title, onClose) {
  return (
    <DialogWindow>
      <Dialog key={title} title={title} onClose={onClose} />
    </DialogWindow>
  );
}

function getModal() {
  return screen.UNSAFE_getByType(Modal);
}

it("closes on Android's Back button", () => {
  const onClose = jest.fn();
  render(<Dialog title="First" onClose={onClose} />);

  fireEvent(getModal(), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps the Modal when one dialog replaces another in a shared window', () => {
  render(createSharedWindow('First'));
  const { instance } = getModal();

  screen.rerender(createSharedWindow('Second'));

  expect(getModal().instance).toBe(instance);
});

it('passes Back to the current dialog of a shared window', () => {
  const onClose = jest.fn();
  render(createSharedWindow('First', () => {}));
  screen.rerender(createSharedWindow('Second', onClose));

  fireEvent(getModal(), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

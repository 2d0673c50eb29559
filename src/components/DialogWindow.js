import { createContext, useRef } from 'react';
import { Modal } from 'react-native';

/** Inside a DialogWindow, a ref to the function that Android's Back button calls. */
export const CloseHandlerContext = createContext(null);

/**
 * The native window of a Dialog. Put one around dialogs that replace each other, so that they share
 * it: iOS can refuse to present a Modal while it dismisses another, and React Native never retries.
 */
export default function DialogWindow({ children }) {
  const closeHandlerRef = useRef(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => closeHandlerRef.current?.()}
    >
      <CloseHandlerContext value={closeHandlerRef}>{children}</CloseHandlerContext>
    </Modal>
  );
}

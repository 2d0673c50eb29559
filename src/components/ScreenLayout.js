import { useIsFocused } from '@react-navigation/native';
import DoubleTapCover from './DoubleTapCover';

/** Wraps every screen of the stack, so that a double tap that reveals it presses nothing on it. */
export default function ScreenLayout({ children }) {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <DoubleTapCover />}
    </>
  );
}

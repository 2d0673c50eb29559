import { useContext } from 'react';
import DialogContent from './DialogContent';
import DialogWindow, { CloseHandlerContext } from './DialogWindow';

/**
 * A centred dialog with a `title`, visible while it is mounted. `children` scroll and `actions` stay
 * in view. Pass `closesOnBackdrop={false}` when a stray tap would lose typed text.
 * Show one at a time, and see DialogWindow if it replaces another.
 */
export default function Dialog(props) {
  const hasWindow = useContext(CloseHandlerContext) !== null;
  const content = <DialogContent {...props} />;
  return hasWindow ? content : <DialogWindow>{content}</DialogWindow>;
}

import { useEffect, useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import NotationRow from './NotationRow';

/** The puzzle's notation guide, with a row for each sample move. */
export default function NotationDialog({ puzzle, onClose }) {
  const { intro, moves } = puzzle.notationGuide;
  const [pictureCount, setPictureCount] = useState(0);

  // Adds one picture per frame. Drawing all of a 7×7's at once would block the thread.
  useEffect(() => {
    if (pictureCount === moves.length) return undefined;
    const requestId = requestAnimationFrame(() => setPictureCount(pictureCount + 1));
    return () => cancelAnimationFrame(requestId);
  }, [pictureCount, moves]);

  return (
    <Dialog
      title="How to read the moves"
      onClose={onClose}
      actions={<Button label="Got it" onPress={onClose} />}
    >
      <AppText color="mutedText">{intro}</AppText>
      {moves.map((move, index) => (
        <NotationRow key={move} puzzle={puzzle} move={move} showsPicture={index < pictureCount} />
      ))}
    </Dialog>
  );
}

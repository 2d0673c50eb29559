import { useMemo } from 'react';
import LOGO from '../data/logo.json';
import { getPuzzle } from '../puzzles/catalog';
import PuzzlePicture from './PuzzlePicture';

/** A cube with one layer part-way through a turn, as on the app's icon. */
export default function AppLogo({ size }) {
  const puzzle = getPuzzle(LOGO.puzzleId);
  const state = useMemo(() => puzzle.createSolvedState(), [puzzle]);

  return (
    <PuzzlePicture
      puzzle={puzzle}
      state={state}
      size={size}
      move={LOGO.move}
      fraction={LOGO.fraction}
      shadow
      decorative
    />
  );
}

import ClockDiagram from './diagrams/ClockDiagram';
import SquareOneDiagram from './diagrams/SquareOneDiagram';
import PuzzleNet from './PuzzleNet';

const DIAGRAMS = { net: PuzzleNet, clock: ClockDiagram, sq1: SquareOneDiagram };

/** Draws every side of `state` flat, in `width` by `height`, with optional `markedIndices`. */
export default function PuzzleDiagram(props) {
  const Diagram = DIAGRAMS[props.puzzle.inputKind];
  return <Diagram {...props} />;
}

import PuzzleNet from './PuzzleNet';

const DIAGRAMS = { net: PuzzleNet };

/** Draws every side of `state` flat, in `width` by `height`, with optional `markedIndices`. */
export default function PuzzleDiagram(props) {
  const Diagram = DIAGRAMS[props.puzzle.inputKind];
  return <Diagram {...props} />;
}

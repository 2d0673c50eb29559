import { useState } from 'react';
import AppText from '../../../../components/AppText';
import Notice from '../../../../components/Notice';
import { useHaptics } from '../../../../components/useHaptics';
import { parseOrder } from '../../../../puzzles/square-one/layers';
import { usePalette } from '../../../../theme/usePalette';
import SquareArea from '../SquareArea';
import StepGuide from '../StepGuide';
import { addPiece, findFreeSlots, removePiece, updateLayer } from './editLayer';
import LayerRing from './LayerRing';
import PieceTray from './PieceTray';

const HINT = 'Pick the piece at the +, going clockwise. Tap a placed piece to take it out.';

function describeOverflow(slots, layerName) {
  return slots.includes(null)
    ? 'Only an edge fits in that gap. Check the pieces before it.'
    : `The ${layerName} layer is full. Take a piece out to make room.`;
}

/** Fills the top or the bottom layer from the pieces that remain. */
export default function LayerStep({ puzzle, state, step, markedIndices, notice, onEdit }) {
  const { layerName, hold } = step;
  const palette = usePalette(puzzle);
  const playTick = useHaptics();
  // The refusal is shown until the state that caused it changes.
  const [refusedState, setRefusedState] = useState(null);
  const layers = parseOrder(state.sq1Order);
  const slots = layers[layerName];

  function editSlots(edit, piece) {
    playTick();
    onEdit((latest) => updateLayer(latest, layerName, (latestSlots) => edit(latestSlots, piece)));
  }

  function selectPiece(piece) {
    if (findFreeSlots(slots, piece)) editSlots(addPiece, piece);
    else setRefusedState(state);
  }

  const frontLabel = (
    <AppText variant="label" align="center">
      Front
    </AppText>
  );

  return (
    <>
      {refusedState === state ? (
        <Notice
          tone="warning"
          message={describeOverflow(slots, layerName)}
          onDismiss={() => setRefusedState(null)}
        />
      ) : (
        notice
      )}
      {refusedState !== state && <StepGuide hold={hold} hint={HINT} />}
      {layerName === 'bottom' && frontLabel}
      <SquareArea
        renderContent={(size) => (
          <LayerRing
            slots={slots}
            layerName={layerName}
            palette={palette}
            size={size}
            markedIndices={markedIndices}
            onRemove={(piece) => editSlots(removePiece, piece)}
          />
        )}
      />
      {layerName === 'top' && frontLabel}
      <PieceTray
        usedPieces={[...layers.top, ...layers.bottom]}
        position={{ layerName, slot: Math.max(0, slots.indexOf(null)) }}
        palette={palette}
        onSelect={selectPiece}
      />
    </>
  );
}

import { AccessibilityInfo } from 'react-native';
import { formatColorText } from '../../puzzles/palette';
import { listLayerMoves } from './swipeTurns';

/** Returns the colors of `face` as one sentence for each row, from the top left. */
function describeFace(state, face, palette) {
  const colors = face.stickerIndices.map((index) => `{${state.stickers[index]}}`);
  const rowLength = Math.sqrt(colors.length);
  return Array.from({ length: rowLength }, (_, rowIndex) => {
    const rowColors = colors.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    return formatColorText(`row ${rowIndex + 1}: ${rowColors.join(', ')}.`, palette);
  }).join(' ');
}

/**
 * Returns `[{ name, label, performAction }]`, with which a screen reader turns each layer of `game`
 * and reads each face.
 */
export function listCubeActions({ game, viewController, palette }) {
  const { puzzle } = game;
  const turnActions = listLayerMoves(puzzle).map((move) => ({
    name: `turn ${move}`,
    label: puzzle.describeMove(move),
    performAction() {
      // The label names the layer as the default view shows it.
      viewController.reset();
      game.completeTurn(move, 0);
    },
  }));
  const readActions = puzzle.geometry.faces.map((face) => ({
    name: `read ${face.code}`,
    label: `Read the ${face.name} face`,
    performAction() {
      const { state } = game.statusStore.getState();
      AccessibilityInfo.announceForAccessibility(describeFace(state, face, palette));
    },
  }));
  return [...turnActions, ...readActions];
}

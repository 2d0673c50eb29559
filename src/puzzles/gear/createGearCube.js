import { createPuzzle, createStateMethods } from '../createPuzzle';
import { describeHold } from '../describeHold';
import { createCubeNotation } from '../notation/cubeNotation';
import { createEntryMethods, writeEntry } from './gearEntry';
import { createGearGeometry } from './gearGeometry';
import { createGearMoveMethods } from './gearMoves';
import { createShapeGetter } from './gearShape';
import { createGearValidation } from './gearValidation';

/**
 * Builds the Gear Cube on a 3x3 cube whose edges are gears. Each face lists 17 stickers: the
 * corners in reading order, the center, then three teeth of the top, right, bottom and left gear,
 * clockwise around the face.
 */
export function createGearCube(definition) {
  const cube = createPuzzle(definition, { createNotation: createCubeNotation, invariants: [] });
  const geometry = createGearGeometry(cube.geometry);
  const moveMethods = createGearMoveMethods(definition.id, geometry);
  return {
    ...definition,
    geometry,
    defaultView: cube.defaultView,
    hasTilts: true,
    ...createStateMethods(definition.id, geometry),
    ...createEntryMethods(geometry),
    ...moveMethods,
    ...createGearValidation(cube, geometry, moveMethods.getMoveTargets),
    createEntryState: () => {
      const state = cube.createEntryState();
      const tilts = geometry.slices.map(() => null);
      return writeEntry(geometry, state, { colors: state.stickers, tilts });
    },
    getShape: createShapeGetter(geometry),
    describeHold: (state, palette, faceCode) => describeHold(geometry, state, palette, faceCode),
  };
}

import { extrudePolygon } from '../geometry/extrudePolygon';
import { CORNERS, listSideIndices, SIDE_DIAL_COUNT } from './dials';
import {
  CASE_RADIUS,
  CLOCK_COLORS,
  createCircle,
  createHandOutline,
  createNoonMarkOutline,
  createTickOutlines,
  createWheelOutline,
  DIAL_RADIUS,
  getDialCenter,
  getPinCenter,
  PIN_RADIUS,
  PLATE_RADIUS,
} from './layout';

const SIDE_INDICES = [0, 1];
const HUB_RADIUS = 0.76;
const VERTEX_COUNTS = { case: 48, dial: 24, hub: 16, pin: 16 };

// Distances from the plane between the two sides.
const HEIGHTS = { wheel: 0.1, rim: 0.245, plate: 0.26, dial: 0.275, mark: 0.3, hand: 0.32 };

const PIN_STYLES = {
  raised: { height: 0.56, color: CLOCK_COLORS.active },
  idle: { height: 0.42, color: CLOCK_COLORS.metal },
  lowered: { height: 0.29, color: CLOCK_COLORS.loweredPin },
};

/**
 * Returns the builders of the pieces of one clock at `center` and `scale`. Side 0 faces the viewer,
 * and side 1 is its copy turned half-way round.
 */
export function createParts({ center: [centerX, centerY], scale, plateColor }) {
  const getSign = (sideIndex) => (sideIndex === 0 ? 1 : -1);
  const getNormal = (sideIndex) => [0, 0, getSign(sideIndex)];
  const getSideIndex = (dialIndex) => Math.floor(dialIndex / SIDE_DIAL_COUNT);

  function toSpace(outline, sideIndex, height) {
    const signedScale = getSign(sideIndex) * scale;
    return outline.map(([x, y]) => [
      centerX + x * signedScale,
      centerY + y * scale,
      height * signedScale,
    ]);
  }

  function createSticker(outline, sideIndex, height, color) {
    return { polygon: toSpace(outline, sideIndex, height), normal: getNormal(sideIndex), color };
  }

  function createCylinder(outline, sideIndex, height, length) {
    const offset = [0, 0, -getSign(sideIndex) * length * scale];
    return extrudePolygon(toSpace(outline, sideIndex, height), offset).polygons;
  }

  function createSideStickers(sideIndex) {
    const rim = createCircle([0, 0], CASE_RADIUS, VERTEX_COUNTS.case);
    const plate = createCircle([0, 0], PLATE_RADIUS, VERTEX_COUNTS.case);
    const dialStickers = listSideIndices(sideIndex)
      .map(getDialCenter)
      .flatMap((center) => {
        const dial = createCircle(center, DIAL_RADIUS, VERTEX_COUNTS.dial);
        const noonMark = createNoonMarkOutline(center);
        return [
          createSticker(dial, sideIndex, HEIGHTS.dial, CLOCK_COLORS.dial),
          createSticker(noonMark, sideIndex, HEIGHTS.mark, CLOCK_COLORS.noonMark),
        ];
      });
    return [
      createSticker(rim, sideIndex, HEIGHTS.rim, CLOCK_COLORS.rim),
      createSticker(plate, sideIndex, HEIGHTS.plate, plateColor),
      ...dialStickers,
    ];
  }

  function createTicks(sideIndex) {
    return listSideIndices(sideIndex)
      .flatMap((dialIndex) => createTickOutlines(getDialCenter(dialIndex)))
      .map((outline) => toSpace(outline, sideIndex, HEIGHTS.mark));
  }

  return {
    createCase() {
      const outline = createCircle([0, 0], CASE_RADIUS, VERTEX_COUNTS.case);
      const cylinder = createCylinder(outline, 0, HEIGHTS.rim, 2 * HEIGHTS.rim);
      return {
        bodyPolygons: [...cylinder, ...SIDE_INDICES.flatMap(createTicks)],
        stickers: SIDE_INDICES.flatMap(createSideStickers),
      };
    },

    createWheel(cornerIndex, isActive) {
      const corner = CORNERS[cornerIndex];
      const color = isActive ? CLOCK_COLORS.active : CLOCK_COLORS.metal;
      const hub = createCircle(getDialCenter(corner.dialIndex), HUB_RADIUS, VERTEX_COUNTS.hub);
      return {
        bodyPolygons: createCylinder(hub, 0, HEIGHTS.wheel, 2 * HEIGHTS.wheel),
        stickers: [corner.dialIndex, corner.backDialIndex].map((dialIndex, sideIndex) =>
          createSticker(createWheelOutline({ dialIndex }), sideIndex, HEIGHTS.wheel, color),
        ),
      };
    },

    /** `position` is a key of PIN_STYLES. */
    createPin(cornerIndex, sideIndex, position) {
      const { height, color } = PIN_STYLES[position];
      const center = getPinCenter(CORNERS[cornerIndex]);
      const outline = createCircle(center, PIN_RADIUS, VERTEX_COUNTS.pin);
      return {
        bodyPolygons: createCylinder(outline, sideIndex, height, height - HEIGHTS.plate),
        stickers: [createSticker(outline, sideIndex, height, color)],
      };
    },

    createHand(dialIndex, hour) {
      const outline = createHandOutline(getDialCenter(dialIndex), hour);
      const hand = createSticker(outline, getSideIndex(dialIndex), HEIGHTS.hand, CLOCK_COLORS.hand);
      return { bodyPolygons: [], stickers: [hand] };
    },

    /** Returns the outward `axis` and the `origin` of a dial. */
    getDialAxis(dialIndex) {
      const sideIndex = getSideIndex(dialIndex);
      const [origin] = toSpace([getDialCenter(dialIndex)], sideIndex, 0);
      return { axis: getNormal(sideIndex), origin };
    },
  };
}

const IDENTITY_TRANSFORM = { angle: 0, x: 0, y: 0 };

/** Rotates the `[x, y]` points of `polygon` by `angle`, then translates them by `x` and `y`. */
export function transformPolygon(polygon, { angle, x, y }) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return polygon.map((point) => [
    point[0] * cosine - point[1] * sine + x,
    point[0] * sine + point[1] * cosine + y,
  ]);
}

function getSharedEdge({ facePolygon, neighborCodes }, neighborCode) {
  const index = neighborCodes.indexOf(neighborCode);
  return [facePolygon[index], facePolygon[(index + 1) % facePolygon.length]];
}

function getEdgeAngle([start, end]) {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

/** Returns the transform that joins `face` to `parent` along their shared edge. */
function getChildTransform(face, parent, parentTransform) {
  const targetEdge = transformPolygon(getSharedEdge(parent, face.code), parentTransform).reverse();
  const edge = getSharedEdge(face, parent.code);
  const angle = getEdgeAngle(targetEdge) - getEdgeAngle(edge);
  const [start] = transformPolygon(edge, { ...IDENTITY_TRANSFORM, angle });
  return { angle, x: targetEdge[0][0] - start[0], y: targetEdge[0][1] - start[1] };
}

/**
 * Unfolds `faces` and returns `{ transforms, width, height }`, where `transforms[code]` maps a
 * `facePolygon` into the net. `childCodesByCode` is the tree of joined faces, parents first; its
 * root stays upright.
 */
export function createNet(faces, childCodesByCode) {
  const facesByCode = Object.fromEntries(faces.map((face) => [face.code, face]));
  const [rootCode] = Object.keys(childCodesByCode);
  const transforms = { [rootCode]: IDENTITY_TRANSFORM };
  for (const [parentCode, childCodes] of Object.entries(childCodesByCode)) {
    const parent = facesByCode[parentCode];
    for (const code of childCodes) {
      transforms[code] = getChildTransform(facesByCode[code], parent, transforms[parentCode]);
    }
  }

  const points = faces.flatMap((face) => transformPolygon(face.facePolygon, transforms[face.code]));
  const left = Math.min(...points.map(([x]) => x));
  const top = Math.min(...points.map(([, y]) => y));
  for (const [code, { angle, x, y }] of Object.entries(transforms)) {
    transforms[code] = { angle, x: x - left, y: y - top };
  }
  return {
    transforms,
    width: Math.max(...points.map(([x]) => x)) - left,
    height: Math.max(...points.map(([, y]) => y)) - top,
  };
}

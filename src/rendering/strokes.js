const JOIN_SEGMENT_COUNT = 8;
const JOIN_DIRECTIONS = Array.from({ length: JOIN_SEGMENT_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / JOIN_SEGMENT_COUNT;
  return [Math.cos(angle), Math.sin(angle)];
});

// Each function appends counter-clockwise triangles to `vertices` as x, y, z triples.

export function appendDisc(vertices, center, radius, z) {
  const x = center[0];
  const y = center[1];
  for (let index = 0; index < JOIN_SEGMENT_COUNT; index++) {
    const start = JOIN_DIRECTIONS[index];
    const end = JOIN_DIRECTIONS[index + 1];
    vertices.push(x, y, z, x + start[0] * radius, y + start[1] * radius, z);
    vertices.push(x + end[0] * radius, y + end[1] * radius, z);
  }
}

/** Returns the left-hand normal of the line from `start` to `end`, with the given `length`. */
function getLineNormal(start, end, length) {
  const dx = end[0] - start[0];
  const dy = end[1] - start[1];
  const factor = length / (Math.sqrt(dx * dx + dy * dy) || 1);
  return [-dy * factor, dx * factor];
}

/** Appends a band of `width` along a smooth curve, with flat ends. */
export function appendRibbon(vertices, points, width, z) {
  let previous = null;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const normal = getLineNormal(points[index - 1] ?? point, points[index + 1] ?? point, width / 2);
    const leftX = point[0] + normal[0];
    const leftY = point[1] + normal[1];
    const rightX = point[0] - normal[0];
    const rightY = point[1] - normal[1];
    if (previous) {
      vertices.push(previous.leftX, previous.leftY, z, previous.rightX, previous.rightY, z);
      vertices.push(rightX, rightY, z, previous.leftX, previous.leftY, z);
      vertices.push(rightX, rightY, z, leftX, leftY, z);
    }
    previous = { leftX, leftY, rightX, rightY };
  }
}

/** Appends a polyline of `width` with round joins and ends. */
export function appendStroke(vertices, points, width, z) {
  points.forEach((point, index) => {
    appendDisc(vertices, point, width / 2, z);
    if (index > 0) appendRibbon(vertices, [points[index - 1], point], width, z);
  });
}

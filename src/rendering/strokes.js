const JOIN_SEGMENT_COUNT = 8;
const JOIN_DIRECTIONS = Array.from({ length: JOIN_SEGMENT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / JOIN_SEGMENT_COUNT;
  return [Math.cos(angle), Math.sin(angle)];
});

/**
 * Returns a list that writes x, y, z triples to `values`, an array or a typed array. The functions
 * below append counter-clockwise triangles to it.
 */
export function createVertexList(values = []) {
  return { values, count: 0 };
}

function appendTriangle(vertices, first, second, third, z) {
  const { values } = vertices;
  const offset = 3 * vertices.count;
  values[offset] = first[0];
  values[offset + 1] = first[1];
  values[offset + 2] = z;
  values[offset + 3] = second[0];
  values[offset + 4] = second[1];
  values[offset + 5] = z;
  values[offset + 6] = third[0];
  values[offset + 7] = third[1];
  values[offset + 8] = z;
  vertices.count += 3;
}

export function appendConvexPolygon(vertices, points, z) {
  for (let index = 2; index < points.length; index++) {
    appendTriangle(vertices, points[0], points[index - 1], points[index], z);
  }
}

export function appendDisc(vertices, center, radius, z) {
  const points = JOIN_DIRECTIONS.map((direction) => [
    center[0] + direction[0] * radius,
    center[1] + direction[1] * radius,
  ]);
  appendConvexPolygon(vertices, points, z);
}

/** Appends a band of `width` along a smooth curve, with flat ends. */
export function appendRibbon(vertices, points, width, z) {
  let previousLeft;
  let previousRight;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const start = index > 0 ? points[index - 1] : point;
    const end = points[index + 1] ?? point;
    const dx = end[0] - start[0];
    const dy = end[1] - start[1];
    const factor = width / 2 / (Math.sqrt(dx * dx + dy * dy) || 1);
    const left = [point[0] - dy * factor, point[1] + dx * factor];
    const right = [point[0] + dy * factor, point[1] - dx * factor];
    if (index > 0) {
      appendTriangle(vertices, previousLeft, previousRight, right, z);
      appendTriangle(vertices, previousLeft, right, left, z);
    }
    previousLeft = left;
    previousRight = right;
  }
}

/** Appends a polyline of `width` with round joins and ends. */
export function appendStroke(vertices, points, width, z) {
  points.forEach((point, index) => {
    appendDisc(vertices, point, width / 2, z);
    if (index > 0) appendRibbon(vertices, [points[index - 1], point], width, z);
  });
}

import { addVectors } from './vector';

/**
 * Returns the faces of the prism between the face `cap` and its copy moved by `offset`, which
 * points into the prism. `sides[i]` lies under the edge from vertex `i` to vertex `i + 1`.
 */
export function extrudePolygon(cap, offset) {
  const base = cap.map((vertex) => addVectors(vertex, offset));
  const sides = cap.map((vertex, index) => {
    const nextIndex = (index + 1) % cap.length;
    return [vertex, base[index], base[nextIndex], cap[nextIndex]];
  });
  return { sides, polygons: [cap, ...sides, [...base].reverse()] };
}

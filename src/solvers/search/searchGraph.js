/** The `moveIndex` of an edge that leads to a root state. Its `source` is a candidate's index. */
export const NO_MOVE = -1;

const NO_EDGE = -1;
const EDGE_FIELD_COUNT = 3;

/**
 * Returns an empty graph of the states that a beam search has seen. A node is an integer. The edges
 * into a node form a linked list in one flat array, which spares the garbage collector.
 */
export function createSearchGraph() {
  const nodesByHash = new Map();
  const levels = [];
  const lastEdges = [];
  const edgeFields = [];

  return {
    nodesByHash,
    /** The nodes with score 0, in order of level. */
    goalNodes: [],
    getLevel: (node) => levels[node],
    addNode(hash, level) {
      const node = levels.length;
      nodesByHash.set(hash, node);
      levels[node] = level;
      lastEdges[node] = NO_EDGE;
      return node;
    },
    addEdge(node, source, moveIndex) {
      lastEdges[node] = edgeFields.push(lastEdges[node], source, moveIndex) - EDGE_FIELD_COUNT;
    },
    /** Returns the edges into `node` as `{ source, moveIndex }`. */
    listEdges(node) {
      const edges = [];
      for (let edge = lastEdges[node]; edge !== NO_EDGE; edge = edgeFields[edge]) {
        edges.push({ source: edgeFields[edge + 1], moveIndex: edgeFields[edge + 2] });
      }
      return edges;
    },
  };
}

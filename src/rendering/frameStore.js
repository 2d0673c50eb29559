import { createStore } from 'zustand/vanilla';

/**
 * Creates the store that a PuzzleView draws. It lives outside React, so `setState` on every
 * animation frame causes no React render.
 *
 * `state` is the state before `move`; `fraction` is the eased part of `move` to show, and may be
 * negative. `dimmedIndices` and `markedIndices` are arrays of sticker indices.
 */
export function createFrameStore(initialFrame) {
  return createStore(() => ({
    move: null,
    fraction: 0,
    showArrow: false,
    dimmedIndices: null,
    markedIndices: null,
    ...initialFrame,
  }));
}

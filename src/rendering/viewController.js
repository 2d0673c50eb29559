import { useEffect, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import {
  getDraggedOrientation,
  getFaceOrientation,
  getFaceRevealingOrientation,
  getRevealingOrientation,
} from './orientations';
import { createOrientation } from './projection';
import { interpolateRotations } from './quaternions';
import { measureTurnLayers } from './turnLayers';
import { easeTurn } from './turnTiming';

const ANIMATION_DURATION_MS = 380;

/** Creates the holder of a PuzzleView's orientation, a quaternion that lives outside React. */
export function createViewController(puzzle) {
  const defaultOrientation = createOrientation(puzzle.defaultView);
  const store = createStore(() => ({ orientation: defaultOrientation }));
  // The orientation that the user or the screen chose; revealMove only departs from it.
  let baseOrientation = defaultOrientation;
  let targetOrientation = defaultOrientation;
  let isMotionReduced = false;
  let requestId = null;

  const getOrientation = () => store.getState().orientation;

  function stopAnimation() {
    if (requestId !== null) cancelAnimationFrame(requestId);
    requestId = null;
  }

  function jumpTo(orientation) {
    stopAnimation();
    targetOrientation = orientation;
    store.setState({ orientation });
  }

  function animateTo(orientation) {
    if (orientation.every((component, index) => component === targetOrientation[index])) return;
    if (isMotionReduced) {
      jumpTo(orientation);
      return;
    }
    stopAnimation();
    targetOrientation = orientation;
    const start = getOrientation();
    const startTime = performance.now();
    requestId = requestAnimationFrame(function advanceAnimation() {
      const progress = (performance.now() - startTime) / ANIMATION_DURATION_MS;
      if (progress >= 1) {
        jumpTo(orientation);
        return;
      }
      requestId = requestAnimationFrame(advanceAnimation);
      store.setState({ orientation: interpolateRotations(start, orientation, easeTurn(progress)) });
    });
  }

  function setOrientation(orientation) {
    baseOrientation = orientation;
    jumpTo(orientation);
  }

  return {
    getOrientation,
    setOrientation,
    subscribe: store.subscribe,

    /** Follows a drag of `dx` and `dy` points. */
    rotateBy: (dx, dy) => setOrientation(getDraggedOrientation(getOrientation(), dx, dy)),

    reset() {
      baseOrientation = defaultOrientation;
      animateTo(baseOrientation);
    },

    /** `view` is `{ yaw, pitch }`, like a puzzle's `defaultView`. */
    showView(view) {
      baseOrientation = createOrientation(view);
      animateTo(baseOrientation);
    },

    showFace(faceCode) {
      baseOrientation = getFaceOrientation(
        puzzle.geometry.faces.find((face) => face.code === faceCode),
      );
      animateTo(baseOrientation);
    },

    /**
     * Tilts the view if `move` turns a layer at the far side, and back again if it does not. A puzzle
     * whose layers are too thin to see from the side has `getTurningFace`, and shows that face.
     */
    revealMove(state, move) {
      const face = move && puzzle.getTurningFace?.(move);
      if (face) {
        animateTo(getFaceRevealingOrientation([targetOrientation, baseOrientation], face));
        return;
      }
      const motions = move ? puzzle.getMotions(state, move) : [];
      if (motions.length === 0) {
        animateTo(baseOrientation);
        return;
      }
      const shape = puzzle.getShape(state);
      const layers = measureTurnLayers(shape, motions);
      animateTo(getRevealingOrientation(baseOrientation, layers, shape.radius));
    },

    setMotionReduced(isReduced) {
      isMotionReduced = isReduced;
    },

    finishAnimation() {
      if (requestId !== null) jumpTo(targetOrientation);
    },
  };
}

/** Returns a view controller for `puzzle` that respects the system's reduced motion setting. */
export function useViewController(puzzle) {
  const controller = useMemo(() => createViewController(puzzle), [puzzle]);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(controller.setMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      controller.setMotionReduced,
    );
    return () => {
      subscription.remove();
      controller.finishAnimation();
    };
  }, [controller]);

  return controller;
}

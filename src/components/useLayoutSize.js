import { useState } from 'react';

/** Returns a view's `{ width, height }`, or `initialSize` until measured, and its `onLayout`. */
export function useLayoutSize(initialSize = null) {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}

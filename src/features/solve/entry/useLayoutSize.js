import { useState } from 'react';

/** Returns a view's `{ width, height }`, null until it is measured, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    const { width, height } = layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}

import { useEffect, useState } from 'react';

/** Returns `readValue()`, read on every frame. The caller renders again only when it changes. */
export function useFrameValue(readValue) {
  const [value, setValue] = useState(readValue);

  useEffect(() => {
    let frameId = requestAnimationFrame(function updateValue() {
      setValue(readValue());
      frameId = requestAnimationFrame(updateValue);
    });
    return () => cancelAnimationFrame(frameId);
  }, [readValue]);

  return value;
}

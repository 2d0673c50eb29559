/** Longer than any change of view. The canvas gives no signal that it is at rest. */
const ANIMATION_TIMEOUT_MS = 800;

export function waitForAnimation(page) {
  return page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

export async function captureAtRest({ page, captureScreen }, name) {
  await waitForAnimation(page);
  await captureScreen(name);
}

/**
 * Creates an on-demand loop. Any number of `requestFrame` calls within one animation frame draw
 * once, and nothing is drawn while the loop has no `draw` function or no GL context.
 */
export function createFrameLoop(createRenderer) {
  let gl = null;
  let renderer = null;
  let draw = null;
  let requestId = null;
  let isFrameStale = false;

  function drawFrame() {
    requestId = null;
    if (!isFrameStale || !gl || !draw) return;
    // Android destroys a covered screen's context without an event; its calls return undefined.
    if (!renderer && !gl.getParameter(gl.VERSION)) return;
    // Created here because on iOS this blocks the thread for as long as the app is inactive.
    renderer ??= createRenderer(gl);
    isFrameStale = false;
    // Stays scheduled for one more frame. Otherwise an animation whose callback runs before this
    // one would be drawn only on every second frame.
    requestId = requestAnimationFrame(drawFrame);
    draw(renderer);
  }

  function requestFrame() {
    isFrameStale = true;
    if (gl && draw) requestId ??= requestAnimationFrame(drawFrame);
  }

  return {
    requestFrame,

    /** Android creates another context each time the screen returns. null releases the last. */
    setContext(nextGl) {
      renderer?.dispose();
      renderer = null;
      gl = nextGl;
      requestFrame();
    },

    /** `nextDraw` receives the renderer. null pauses the loop. */
    setDraw(nextDraw) {
      draw = nextDraw;
      requestFrame();
    },
  };
}

/**
 * Keeps the browser's own gestures off the canvas, as on a device. Its click would press a control
 * that a tap has just brought up under the finger, and its fling would swallow the next tap.
 */
export function suppressBrowserGestures() {
  document.addEventListener(
    'touchstart',
    event => {
      const isOnCanvas = event.target.closest(
        '[data-testid="canvas"] [role="img"]',
      );
      if (isOnCanvas && event.cancelable) {
        event.preventDefault();
      }
    },
    { capture: true, passive: false },
  );
}

/**
 * A browser follows a tap with a click, which would press a control that the tap has just brought
 * up under the finger. A device sends no such click.
 */
export function suppressCanvasClicks() {
  document.addEventListener(
    'touchend',
    event => {
      const isOnCanvas = event.target.closest(
        '[data-testid="canvas"] [role="img"]',
      );
      if (isOnCanvas && event.cancelable) {
        event.preventDefault();
      }
    },
    { capture: true },
  );
}

/** On a device, pressing a control leaves the focus in a text input; a browser would move it. */
export function keepInputFocus() {
  document.addEventListener(
    'mousedown',
    event => {
      const isTyping = document.activeElement.matches('input, textarea');
      if (isTyping && event.target.closest('[role="button"]')) {
        event.preventDefault();
      }
    },
    { capture: true },
  );
}

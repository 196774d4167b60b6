/** On a device, pressing a control leaves the focus in a text input; a browser would move it. */
function keepFocusOnPress() {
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

/**
 * react-native-web ignores `submitBehavior` and calls `blur` after each Return. That call is
 * skipped for inputs whose key reads Next, all of which have `submitBehavior="submit"`.
 */
function keepFocusOnReturn() {
  let pendingBlurCount = 0;
  document.addEventListener(
    'keydown',
    ({ key, shiftKey, isComposing, target }) => {
      const isSubmit = key === 'Enter' && !shiftKey && !isComposing;
      if (isSubmit && target.matches('input[enterkeyhint="next"]')) {
        pendingBlurCount++;
      }
    },
    { capture: true },
  );
  HTMLInputElement.prototype.blur = function blurUnlessSubmitted() {
    if (pendingBlurCount > 0) {
      pendingBlurCount--;
    } else {
      HTMLElement.prototype.blur.call(this);
    }
  };
}

/** Makes text inputs keep the focus where they do on a device. */
export function keepInputFocus() {
  keepFocusOnPress();
  keepFocusOnReturn();
}

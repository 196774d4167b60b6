/** An `onPointerDown` handler. Where a tap moves the focus to its target, that would close the keyboard. */
export function keepInputFocus(event) {
  event.preventDefault();
}

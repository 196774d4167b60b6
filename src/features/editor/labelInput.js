// The label bar replaces the input's text at each Return. A native input rejects that replacement
// while it has newer keystrokes, and then reports them appended to the previous label.
// An input is { text, nativeText, stalePrefix }: the label, the last reported text, and its outdated start.

export function createInput(text) {
  return { text, nativeText: text, stalePrefix: '' };
}

export function replaceInputText({ nativeText }, text) {
  return { text, nativeText, stalePrefix: text === '' ? nativeText : '' };
}

function isOneKeystrokeApart(first, second) {
  const [shorter, longer] =
    first.length < second.length ? [first, second] : [second, first];
  return (
    longer.startsWith(shorter) && [...longer.slice(shorter.length)].length === 1
  );
}

/** Returns the input after it has reported `nativeText`. */
export function receiveInputText(input, nativeText) {
  const isStale =
    nativeText.startsWith(input.stalePrefix) &&
    isOneKeystrokeApart(nativeText, input.nativeText);
  const stalePrefix = isStale ? input.stalePrefix : '';
  return {
    text: nativeText.slice(stalePrefix.length),
    nativeText,
    stalePrefix,
  };
}

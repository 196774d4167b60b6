// Waypoints and label bounds are a third of a typical file, and import reads neither.
// Leaving them out of the text saves the XML validator and parser that share of their time.
const UNREAD_PATTERN =
  /<(?:\w+:)?(?:waypoint\s[^<>]*\/>|BPMNLabel(?:\s[^<>]*)?>\s*<(?:\w+:)?Bounds\s[^<>]*\/>\s*<\/(?:\w+:)?BPMNLabel>)\s*/g;
// Content that ends with one of these is preserved, and may itself hold BPMN markup.
const OPAQUE_TERMINATORS = [']]>', 'extensionElements>', 'documentation>'];

/** Returns the XML `text` without the waypoints and label bounds of its drawings. */
export function omitUnreadGeometry(text) {
  if (!text.includes('BPMNPlane')) {
    return text;
  }
  const startIndex = Math.max(
    0,
    ...OPAQUE_TERMINATORS.map(terminator => text.lastIndexOf(terminator)),
  );
  return (
    text.slice(0, startIndex) +
    text.slice(startIndex).replace(UNREAD_PATTERN, '')
  );
}

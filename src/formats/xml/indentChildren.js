/** Returns `children` with `childLineStart` before each, and `lineStart` before the parent's end tag. */
export function indentChildren(children, lineStart, childLineStart) {
  const nodes = [];
  children.forEach(child => nodes.push(childLineStart, child));
  nodes.push(lineStart);
  return nodes;
}

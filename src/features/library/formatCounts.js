const NO_BREAK_SPACE = '\u00a0';
const COUNT_KEYS = {
  folderCount: 'library.folderCount',
  projectCount: 'library.projectCount',
  diagramCount: 'library.diagramCount',
  objectCount: 'library.objectCount',
  edgeCount: 'library.edgeCount',
};

/** Returns text such as "2 projects, 5 diagrams" for the entries of `counts` that are above zero. */
export function formatCounts(t, counts) {
  return Object.entries(COUNT_KEYS)
    .filter(([name]) => counts[name] > 0)
    .map(([name, key]) =>
      t(key, { count: counts[name] }).replace(' ', NO_BREAK_SPACE),
    )
    .join(', ');
}

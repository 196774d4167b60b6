/** Compares arrays, plain objects and primitives by value. Identical references are not traversed. */
export function isDeepEqual(a, b) {
  if (a === b) {
    return true;
  }
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') {
    return false;
  }
  if (Array.isArray(a)) {
    return (
      a.length === b.length &&
      a.every((value, index) => isDeepEqual(value, b[index]))
    );
  }
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every(key => a[key] === b[key] || isDeepEqual(a[key], b[key]))
  );
}

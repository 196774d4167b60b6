const ID_PATTERN = /^[A-Za-z_][\w.-]*$/;

/** bpmn-js accepts only ASCII ids, although XML allows more. */
export function isValidId(id) {
  return ID_PATTERN.test(id);
}

/** Returns `allocateId(preferredId)`, which gives a valid XML id that is not yet in use. */
export function createIdAllocator(reservedIds = []) {
  const usedIds = new Set(reservedIds);
  const lastSuffixes = new Map();
  return preferredId => {
    const baseId = isValidId(preferredId)
      ? preferredId
      : preferredId.replace(/[^\w.-]/g, '_').replace(/^(?![A-Za-z_])/, '_');
    let id = baseId;
    while (usedIds.has(id)) {
      const suffix = (lastSuffixes.get(baseId) ?? 1) + 1;
      lastSuffixes.set(baseId, suffix);
      id = `${baseId}_${suffix}`;
    }
    usedIds.add(id);
    return id;
  };
}

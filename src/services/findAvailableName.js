const EXTENSION_PATTERN = /(\.[^.]*)?$/;

/** Returns `name`, or the first of "name (2).ext", "name (3).ext"… not taken. */
export async function findAvailableName(name, isTaken) {
  let candidate = name;
  for (let number = 2; await isTaken(candidate); number += 1) {
    candidate = name.replace(EXTENSION_PATTERN, ` (${number})$1`);
  }
  return candidate;
}

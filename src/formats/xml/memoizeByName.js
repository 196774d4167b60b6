// Bounds the memory that a file of ever new names can take.
const MAX_NAME_COUNT = 2000;

/** Caches `getResult(name)`. A document repeats a few names, and on Hermes a look-up is far faster than a string search. */
export function memoizeByName(getResult) {
  const resultsByName = new Map();
  return name => {
    let result = resultsByName.get(name);
    if (result === undefined) {
      if (resultsByName.size >= MAX_NAME_COUNT) {
        resultsByName.clear();
      }
      result = getResult(name);
      resultsByName.set(name, result);
    }
    return result;
  };
}

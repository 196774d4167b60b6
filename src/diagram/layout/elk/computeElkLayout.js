import { waitForTimeout } from '../../waitForTimeout';
import { runElk } from './runElk';

const MAX_CACHE_SIZE = 32;

// Maps the JSON of an input to that of its result, least recently used first.
const resultCache = new Map();

/**
 * Like runElk, but reuses recent results. Most edits leave the input of most calls unchanged: other
 * containers, the other side of a mind map, or a whole tree while a label only grows wider.
 */
export function* computeElkLayout(elkGraph) {
  const inputJson = JSON.stringify(elkGraph);
  let resultJson = resultCache.get(inputJson);
  if (!resultJson) {
    // Keystrokes that arrived during the previous call supersede this one first.
    yield waitForTimeout(0);
    resultJson = JSON.stringify(yield runElk(elkGraph));
  }
  resultCache.delete(inputJson);
  resultCache.set(inputJson, resultJson);
  if (resultCache.size > MAX_CACHE_SIZE) {
    const [oldestInputJson] = resultCache.keys();
    resultCache.delete(oldestInputJson);
  }
  return JSON.parse(resultJson);
}

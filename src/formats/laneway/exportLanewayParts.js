import { utf8fromString } from '@exodus/bytes/utf8.js';
import { listObjects } from '../../diagram/model/queries';
import { MAX_FILE_BYTES, MAX_OBJECT_COUNT } from '../limits';
import { exportLaneway } from './exportLaneway';

function splitInHalf(items) {
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)];
}

function splitBundles(bundles) {
  return bundles.length > 1
    ? splitInHalf(bundles)
    : splitInHalf(bundles[0].models).map(models => [{ ...bundles[0], models }]);
}

/**
 * Returns the bytes of one Laneway file or, when the import limits would refuse that file, of
 * several that they accept. It splits between projects, and a project only if that is too large alone.
 */
export function exportLanewayParts({ folders, bundles }) {
  const models = bundles.flatMap(bundle => bundle.models);
  const isIndivisible = bundles.length <= 1 && models.length <= 1;
  if (isIndivisible || models.flatMap(listObjects).length <= MAX_OBJECT_COUNT) {
    const bytes = utf8fromString(exportLaneway({ folders, bundles }));
    if (isIndivisible || bytes.length <= MAX_FILE_BYTES) {
      return [bytes];
    }
  }
  return splitBundles(bundles).flatMap(half =>
    exportLanewayParts({ folders, bundles: half }),
  );
}

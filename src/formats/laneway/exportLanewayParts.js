import { utf8fromString } from '@exodus/bytes/utf8.js';
import { listObjects } from '../../diagram/model/queries';
import {
  assertFileSize,
  assertObjectCount,
  MAX_FILE_BYTES,
  MAX_OBJECT_COUNT,
} from '../limits';
import { assertForest } from './assertReferences';
import { exportLaneway } from './exportLaneway';

function splitInHalf(items) {
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)];
}

function splitBundles(bundles) {
  if (bundles.length > 1) {
    return splitInHalf(bundles);
  }
  const [bundle] = bundles;
  const allModels = bundle.allModels ?? bundle.models;
  return splitInHalf(bundle.models).map(models => [
    { ...bundle, allModels, models },
  ]);
}

/**
 * Returns the bytes of one Laneway file or, when the import limits would refuse that file, of
 * several that they accept. It splits between projects, and a project only if that is too large alone.
 * Throws ImportError for one diagram that exceeds a limit, since its file could not be restored.
 */
export function exportLanewayParts({ folders, bundles }) {
  const models = bundles.flatMap(bundle => bundle.models);
  const isIndivisible = bundles.length <= 1 && models.length <= 1;
  const objectCount = models.flatMap(listObjects).length;
  if (isIndivisible || objectCount <= MAX_OBJECT_COUNT) {
    assertObjectCount(objectCount);
    models.forEach(({ diagram, objects }) =>
      assertForest(new Map(Object.entries(objects)), diagram.id),
    );
    const bytes = utf8fromString(exportLaneway({ folders, bundles }));
    if (isIndivisible || bytes.length <= MAX_FILE_BYTES) {
      assertFileSize(bytes.length);
      return [bytes];
    }
  }
  return splitBundles(bundles).flatMap(half =>
    exportLanewayParts({ folders, bundles: half }),
  );
}

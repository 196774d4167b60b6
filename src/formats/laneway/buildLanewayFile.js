import { utf8fromString } from '@exodus/bytes/utf8.js';
import { MAX_FILE_BYTES, MAX_OBJECT_COUNT } from '../limits';
import { createFile, zipFiles } from '../packFiles';
import { mapInSteps } from '../steps';
import { exportLanewayInSteps } from './exportLaneway';
import { getPartElements, splitBundles } from './splitBundles';

const EXTENSION = 'laneway';

function countObjects(bundles) {
  return bundles
    .flatMap(bundle => bundle.models)
    .reduce((count, model) => count + getPartElements(model).objects.length, 0);
}

/** Returns the bytes of each part. Only a part with a single object or edge can exceed MAX_FILE_BYTES. */
function* writeParts(folders, bundles) {
  const halves = splitBundles(bundles);
  if (countObjects(bundles) <= MAX_OBJECT_COUNT) {
    const xml = yield* exportLanewayInSteps({ folders, bundles });
    const bytes = utf8fromString(xml);
    if (bytes.length <= MAX_FILE_BYTES || halves.length === 0) {
      return [bytes];
    }
  }
  return (yield* mapInSteps(halves, half => writeParts(folders, half))).flat();
}

/**
 * Returns { name, mimeType, bytes }: one Laneway file called `title` or, when the import limits
 * would refuse that file, a zip of several.
 */
export function* buildLanewayFile({ folders, bundles }, title) {
  const parts = yield* writeParts(folders, bundles);
  if (parts.length === 1 && parts[0].length <= MAX_FILE_BYTES) {
    return createFile(title, EXTENSION, parts[0]);
  }
  return yield* zipFiles(
    parts.map(bytes => ({ title, bytes })),
    { extension: EXTENSION, archiveTitle: title },
  );
}

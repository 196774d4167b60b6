import { ImportError } from './ImportError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 25;
export const MAX_UNZIPPED_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_OBJECT_COUNT = 20000;
export const MAX_ELEMENT_COUNT = 1000000;
export const MAX_NESTING_DEPTH = 100;

export function assertFileSize(byteCount, maxMegabytes = MAX_FILE_MEGABYTES) {
  if (byteCount > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ImportError(
      'exchange.errors.tooLarge',
      `byteCount ${byteCount} exceeds ${maxMegabytes} MB`,
      { limit: maxMegabytes },
    );
  }
}

export function assertObjectCount(objectCount) {
  if (objectCount > MAX_OBJECT_COUNT) {
    throw new ImportError(
      'exchange.errors.tooManyObjects',
      `objectCount exceeds ${MAX_OBJECT_COUNT}`,
      { limit: MAX_OBJECT_COUNT },
    );
  }
}

export function assertElementCount(elementCount) {
  if (elementCount > MAX_ELEMENT_COUNT) {
    throw new ImportError(
      'exchange.errors.tooManyElements',
      `elementCount exceeds ${MAX_ELEMENT_COUNT}`,
      { limit: MAX_ELEMENT_COUNT },
    );
  }
}

export function assertNestingDepth(depth) {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ImportError(
      'exchange.errors.tooDeep',
      `element depth exceeds ${MAX_NESTING_DEPTH}`,
      { limit: MAX_NESTING_DEPTH },
    );
  }
}

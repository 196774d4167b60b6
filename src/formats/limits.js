import { ImportError } from './ImportError';

const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_OBJECT_COUNT = 20000;
export const MAX_NESTING_DEPTH = 100;

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTES) {
    throw new ImportError(
      'exchange.errors.tooLarge',
      `byteCount ${byteCount} exceeds ${MAX_FILE_BYTES}`,
      { limit: MAX_FILE_MEGABYTES },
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

export function assertNestingDepth(depth) {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ImportError(
      'exchange.errors.tooDeep',
      `element depth exceeds ${MAX_NESTING_DEPTH}`,
      { limit: MAX_NESTING_DEPTH },
    );
  }
}

import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { createServiceError } from './createServiceError';

// 640 is NSFileWriteOutOfSpaceError.
const DISK_FULL_PATTERN = /ENOSPC|NSCocoaErrorDomain:640/;
const MIN_FREE_BYTES = 32 * 1024 * 1024;

/**
 * Awaits `writePromise`, and gives its rejection the code `diskFull` when space
 * ran out. Several native calls drop the cause, so the free space counts too.
 */
export async function detectDiskFull(writePromise) {
  try {
    return await writePromise;
  } catch (error) {
    const isDiskFull =
      DISK_FULL_PATTERN.test(`${error.code} ${error.message}`) ||
      (await getFSInfo()).freeSpace < MIN_FREE_BYTES;
    throw isDiskFull ? createServiceError('diskFull', error.message) : error;
  }
}

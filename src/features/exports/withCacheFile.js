import { createId } from '../../diagram/model/entities';

/**
 * Writes `file` ({ name, mimeType, bytes }) into the cache for the duration of
 * `sendFile({ path, name, mimeType })`, and resolves its result. Whatever an interrupted
 * export left in `directory` is deleted first.
 */
export async function withCacheFile({ fileSystem, directory, file }, sendFile) {
  const { name, mimeType, bytes } = file;
  await fileSystem.deleteCacheDirectory(directory);
  const ownDirectory = `${directory}/${createId()}`;
  try {
    const path = await fileSystem.writeCacheFile(`${ownDirectory}/file`, bytes);
    return await sendFile({ path, name, mimeType });
  } finally {
    // A failed cleanup must not report a delivered file as failed.
    await fileSystem.deleteCacheDirectory(ownDirectory).catch(console.warn);
  }
}

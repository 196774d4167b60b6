import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

// A diagram has one file, { updatedAt, drawing }, so a new thumbnail replaces the stale one.
const getDirectory = diagramId => `thumbnails/${diagramId}`;
const getPath = diagramId => `${getDirectory(diagramId)}/thumbnail.json`;

/** Resolves null when the file is absent or damaged. */
export async function readThumbnailFile(fileSystem, diagramId) {
  try {
    const bytes = await fileSystem.readCacheFile(getPath(diagramId));
    return bytes && JSON.parse(utf8toString(bytes));
  } catch {
    return null;
  }
}

/** Ignores a failure, whose only cost is that the next launch draws the thumbnail again. */
export function writeThumbnailFile(fileSystem, diagramId, thumbnail) {
  const bytes = utf8fromString(JSON.stringify(thumbnail));
  return fileSystem.writeCacheFile(getPath(diagramId), bytes).catch(() => {});
}

export function deleteThumbnailFile(fileSystem, diagramId) {
  return fileSystem.deleteCacheDirectory(getDirectory(diagramId));
}

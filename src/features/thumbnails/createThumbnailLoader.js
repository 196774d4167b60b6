import { getLanguageOrder } from '../../diagram/model/localizedText';
import { computeSceneInSlices } from '../../diagram/scene/computeSceneInSlices';
import { selectProject } from '../library/librarySelectors';
import { waitForTimeout } from '../../diagram/waitForTimeout';
import { loadModel } from '../storage/storageThunks';
import { drawThumbnail } from './drawThumbnail';
import { readThumbnailFile, writeThumbnailFile } from './thumbnailFiles';

const MAX_RETAINED_COUNT = 120;
// Layout blocks the JS thread, so it waits for the screen's transition, and skips cards that scroll past.
const DRAW_DELAY_MS = 300;

/** Returns the thumbnails of a store's diagrams from memory, from the cache directory, or newly drawn. */
export function createThumbnailLoader({ dispatch, getState }, fileSystem) {
  const thumbnailsById = new Map();
  let queue = Promise.resolve();

  function retainThumbnail(diagramId, thumbnail) {
    thumbnailsById.delete(diagramId);
    thumbnailsById.set(diagramId, thumbnail);
    if (thumbnailsById.size > MAX_RETAINED_COUNT) {
      thumbnailsById.delete(thumbnailsById.keys().next().value);
    }
  }

  async function createThumbnail({ id, projectId, updatedAt }, signal) {
    const languageOrder = getLanguageOrder(
      selectProject(getState(), projectId),
    );
    const model = await dispatch(loadModel(id));
    const scene = await computeSceneInSlices(model, languageOrder, signal);
    if (!scene) {
      return null;
    }
    const thumbnail = { updatedAt, drawing: drawThumbnail(scene) };
    await writeThumbnailFile(fileSystem, id, thumbnail);
    return thumbnail;
  }

  function enqueueDrawing(diagram, signal) {
    const startTime = Date.now() + DRAW_DELAY_MS;
    const result = queue.then(async () => {
      if (!signal.aborted) {
        await waitForTimeout(Math.max(0, startTime - Date.now()));
      }
      return signal.aborted ? null : createThumbnail(diagram, signal);
    });
    // The caller receives the rejection through `result`.
    queue = result.catch(() => {});
    return result;
  }

  return {
    /** The result may be stale, or undefined. */
    getRetainedThumbnail: diagramId => thumbnailsById.get(diagramId),

    /** Resolves { updatedAt, drawing }, or null when `signal` aborts the drawing. */
    async loadThumbnail(diagram, signal) {
      const cached =
        thumbnailsById.get(diagram.id) ??
        (await readThumbnailFile(fileSystem, diagram.id));
      const thumbnail =
        cached?.updatedAt === diagram.updatedAt
          ? cached
          : await enqueueDrawing(diagram, signal);
      if (thumbnail) {
        retainThumbnail(diagram.id, thumbnail);
      }
      return thumbnail;
    },
  };
}

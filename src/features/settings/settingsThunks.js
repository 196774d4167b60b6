import { replaceRow } from '../../database/changes';
import { commitChanges } from '../storage/storageThunks';

export const updateSettings = settings =>
  commitChanges(
    Object.entries(settings).map(([id, value]) =>
      replaceRow('settings', { id, value }),
    ),
  );

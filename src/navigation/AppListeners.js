import { useIncomingFiles } from '../features/imports/useIncomingFiles';
import { useExpiredItemPurge } from '../features/library/useExpiredItemPurge';
import { useSaveRetry } from '../features/storage/useSaveRetry';

/** Hosts the hooks that run on every screen. */
export function AppListeners() {
  useIncomingFiles();
  useExpiredItemPurge();
  useSaveRetry();
  return null;
}

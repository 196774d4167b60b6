import { useIncomingFiles } from '../features/imports/useIncomingFiles';
import { useExpiredItemPurge } from '../features/library/useExpiredItemPurge';

/** Hosts the hooks that run on every screen. */
export function AppListeners() {
  useIncomingFiles();
  useExpiredItemPurge();
  return null;
}

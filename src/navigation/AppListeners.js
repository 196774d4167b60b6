/** Hosts the hooks that run on every screen. */
export function AppListeners() {
  return null;
}

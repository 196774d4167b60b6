/** Sets the controls of `fakes` from a query such as `?cloud=unreachable`. */
export function applyQueryControls(fakes, search) {
  const query = new URLSearchParams(search);
  const isSheetCancelled = query.get('sheet') === 'cancelled';

  fakes.cloudFileService.setMode(query.get('cloud') ?? 'succeed');
  fakes.display.setExternal(query.get('display') === 'external');
  fakes.documentPicker.setCancelled(isSheetCancelled);
  fakes.fileSystem.setDiskFull(query.get('disk') === 'full');
  fakes.fileSystem.setPermissionDenied(query.get('permission') === 'denied');
  fakes.network.setOnline(query.get('network') !== 'offline');
  fakes.screenReader.setEnabled(query.get('screenReader') === 'on');
  fakes.share.setCancelled(isSheetCancelled);
  fakes.share.setMailRefused(query.get('mail') === 'refused');
}

const FILE_SCHEME = 'file://';

export function encodeFileUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the path of a file URI. A path or content URI passes unchanged. */
export function decodeFileUri(uri) {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

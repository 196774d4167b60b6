import { utf8fromString } from '@exodus/bytes/utf8.js';
import { createServiceError } from '../../src/services/createServiceError';
import { findAvailableName } from '../../src/services/findAvailableName';

export function createFakeFileSystem() {
  const bytesByPath = new Map();
  let isDiskFull = false;
  let isPermissionDenied = false;

  function listPaths(directory) {
    return [...bytesByPath.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  /** Stores `content`, a string or bytes, even when the disk is full. */
  function addFile(path, content) {
    const bytes =
      typeof content === 'string' ? utf8fromString(content) : content;
    bytesByPath.set(path, bytes);
    return { path, size: bytes.length };
  }

  async function writeFile(path, bytes) {
    if (!ArrayBuffer.isView(bytes)) {
      throw new TypeError(`bytes must be a Uint8Array, got ${typeof bytes}`);
    }
    if (isDiskFull) {
      throw createServiceError('diskFull', `No space left to write ${path}`);
    }
    bytesByPath.set(path, bytes);
    return path;
  }

  async function readFile(path) {
    if (!bytesByPath.has(path)) {
      throw new Error(`No file at path ${path}`);
    }
    return bytesByPath.get(path);
  }

  async function saveToSharedFiles({ path, name }) {
    if (isPermissionDenied) {
      throw createServiceError('permissionDenied', 'Storage access denied');
    }
    const savedName = await findAvailableName(name, candidate =>
      bytesByPath.has(`/shared/${candidate}`),
    );
    const bytes = await readFile(path);
    return {
      path: await writeFile(`/shared/${savedName}`, bytes),
      name: savedName,
    };
  }

  return {
    readFile,
    saveToSharedFiles,
    writeCacheFile: (relativePath, bytes) =>
      writeFile(`/cache/${relativePath}`, bytes),
    async readCacheFile(relativePath) {
      return bytesByPath.get(`/cache/${relativePath}`) ?? null;
    },
    async deleteCacheDirectory(relativePath) {
      for (const path of listPaths(`/cache/${relativePath}`)) {
        bytesByPath.delete(path);
      }
    },
    async deleteFile(path) {
      bytesByPath.delete(path);
    },
    copyDatabaseToCache: () =>
      writeFile('/cache/recovery/laneway.db', utf8fromString('database')),

    addFile,
    listPaths,
    setDiskFull(value) {
      isDiskFull = value;
    },
    setPermissionDenied(value) {
      isPermissionDenied = value;
    },
  };
}

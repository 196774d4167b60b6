import * as RNFS from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { PermissionsAndroid, Platform } from 'react-native';
import { createServiceError } from './createServiceError';
import { DATABASE_NAME } from './databaseFile';
import { detectDiskFull } from './detectDiskFull';
import { decodeFileUri } from './fileUri';
import { findAvailableName } from './findAvailableName';
import { copyOutgoingFile, joinFileName } from './transferFiles';

const IS_ANDROID = Platform.OS === 'android';
const SCOPED_STORAGE_API_LEVEL = 30;
const ACCESS_DENIED_PATTERN = /EACCES|EPERM|EEXIST/;

const SHARED_DIRECTORY = IS_ANDROID
  ? `${RNFS.DownloadDirectoryPath}/Laneway`
  : RNFS.DocumentDirectoryPath;
const DATABASE_DIRECTORY = IS_ANDROID
  ? `${RNFS.DocumentDirectoryPath}/../databases`
  : RNFS.DocumentDirectoryPath;

function getCachePath(relativePath) {
  return `${RNFS.CachesDirectoryPath}/${relativePath}`;
}

async function readFile(path) {
  return fromBase64(await RNFS.readFile(path, 'base64'));
}

async function writeFile(path, bytes) {
  await RNFS.mkdir(path.slice(0, path.lastIndexOf('/')));
  await RNFS.writeFile(path, toBase64(bytes), 'base64');
  return path;
}

async function deleteIfPresent(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function requestStoragePermission() {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  if (result !== PermissionsAndroid.RESULTS.GRANTED) {
    throw createServiceError(
      'permissionDenied',
      `The WRITE_EXTERNAL_STORAGE request returned "${result}"`,
    );
  }
}

async function copyToSharedDirectory(file) {
  await RNFS.mkdir(SHARED_DIRECTORY);
  const name = await findAvailableName(file.name, candidate =>
    RNFS.exists(joinFileName(SHARED_DIRECTORY, candidate)),
  );
  const path = joinFileName(SHARED_DIRECTORY, name);
  try {
    await RNFS.copyFile(file.path, path);
  } catch (error) {
    // A failed copy leaves a truncated file behind.
    await deleteIfPresent(path);
    throw ACCESS_DENIED_PATTERN.test(error.message)
      ? createServiceError('permissionDenied', error.message)
      : error;
  }
  return { path, name };
}

export const fileSystem = {
  readFile,
  deleteFile: deleteIfPresent,
  writeCacheFile: (relativePath, bytes) =>
    detectDiskFull(writeFile(getCachePath(relativePath), bytes)),
  async readCacheFile(relativePath) {
    const path = getCachePath(relativePath);
    return (await RNFS.exists(path)) ? readFile(path) : null;
  },
  deleteCacheDirectory: relativePath =>
    deleteIfPresent(getCachePath(relativePath)),
  async saveToSharedFiles(file) {
    if (IS_ANDROID && Platform.Version < SCOPED_STORAGE_API_LEVEL) {
      await requestStoragePermission();
    }
    const savedFile = await detectDiskFull(copyToSharedDirectory(file));
    if (IS_ANDROID) {
      // File managers and USB hosts list a file once it is in the media index.
      await RNFS.scanFile(savedFile.path);
    }
    return savedFile;
  },
  async copyDatabaseToCache() {
    const path = `${DATABASE_DIRECTORY}/${DATABASE_NAME}`;
    return decodeFileUri(await copyOutgoingFile({ path, name: 'laneway.db' }));
  },
};

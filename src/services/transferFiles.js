import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import { detectDiskFull } from './detectDiskFull';
import { decodeFileUri, encodeFileUri } from './fileUri';

// Android can share files from the internal cache only.
const TRANSFER_DIRECTORY = `${CachesDirectoryPath}/transfers`;
// The receiving app may read its copy long after the sheet has closed.
const TRANSFER_LIFETIME_MS = 24 * 60 * 60 * 1000;

export function joinFileName(directory, name) {
  if (name.includes('/')) {
    throw new Error(`name must not contain a path separator, got "${name}"`);
  }
  return `${directory}/${name}`;
}

async function deleteExpiredTransfers() {
  const entries = await readDir(TRANSFER_DIRECTORY);
  await Promise.allSettled(
    entries
      .filter(({ mtime }) => Date.now() - mtime > TRANSFER_LIFETIME_MS)
      .map(({ path }) => unlink(path)),
  );
}

async function copyToTransferDirectory(source, name) {
  const directory = `${TRANSFER_DIRECTORY}/${createUuid()}`;
  const path = joinFileName(directory, name);
  await mkdir(directory);
  await deleteExpiredTransfers();
  await copyFile(source, path);
  return path;
}

/** Returns the URI of a copy called `name`, which other apps may read. */
export async function copyOutgoingFile({ path, name }) {
  return encodeFileUri(
    await detectDiskFull(copyToTransferDirectory(path, name)),
  );
}

/** Copies another app's file, because access to `uri` is temporary. */
export async function copyIncomingFile({ uri, name }) {
  const path = await detectDiskFull(
    copyToTransferDirectory(decodeFileUri(uri), 'incoming'),
  );
  const { size } = await stat(path);
  return { path, name, size };
}

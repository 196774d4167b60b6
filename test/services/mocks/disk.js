import path from 'node:path/posix';

const DIRECTORIES = {
  ios: {
    CachesDirectoryPath: '/app/Library/Caches',
    DocumentDirectoryPath: '/app/Documents',
  },
  android: {
    CachesDirectoryPath: '/app/cache',
    DocumentDirectoryPath: '/app/files',
    DownloadDirectoryPath: '/storage/Download',
  },
};
const ANDROID_DISK_FULL = [
  'RNFS',
  'write failed: ENOSPC (No space left on device)',
];
const DISK_FULL_ERRORS = {
  ios: {
    copyFile: ['NSCocoaErrorDomain:640', 'Nicht genügend Speicherplatz.'],
    writeFile: ['ENOENT', 'ENOENT: no such file or directory'],
  },
  android: { copyFile: ANDROID_DISK_FULL, writeFile: ANDROID_DISK_FULL },
};

export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

/** Text files in memory, and the native side of react-native-fs over them. */
export function createDisk(platform) {
  const files = new Map();
  const directoryTimes = new Map();
  const disk = { files, isFull: false, readText, readUri };

  function readText(filePath) {
    const isPath = filePath.startsWith('/');
    const text = files.get(isPath ? path.normalize(filePath) : filePath);
    if (text === undefined) {
      throw createNativeError('ENOENT', `ENOENT: open '${filePath}'`);
    }
    return text;
  }

  function readUri(uri) {
    const [, encodedPath] = uri.match(/^file:\/\/([^?#]*)/);
    const filePath = decodeURIComponent(encodedPath);
    return {
      path: filePath,
      name: path.basename(filePath),
      text: readText(filePath),
    };
  }

  function writeText(method, filePath, text) {
    if (!directoryTimes.has(path.dirname(filePath))) {
      throw createNativeError('ENOENT', `ENOENT: open '${filePath}'`);
    }
    files.set(filePath, disk.isFull ? '' : text);
    if (disk.isFull) {
      throw createNativeError(...DISK_FULL_ERRORS[platform][method]);
    }
  }

  const hasPath = async target =>
    files.has(target) || directoryTimes.has(target);

  disk.nativeModule = {
    exists: hasPath,
    getConstants: () => DIRECTORIES[platform],
    getFSInfo: async () => ({ freeSpace: disk.isFull ? 4096 : 2 ** 33 }),
    scanFile: jest.fn(async () => 'content://media/1'),
    stat: async filePath => ({ size: Buffer.byteLength(readText(filePath)) }),
    readFile: async filePath =>
      Buffer.from(readText(filePath)).toString('base64'),
    writeFile: async (filePath, base64) =>
      writeText(
        'writeFile',
        filePath,
        Buffer.from(base64, 'base64').toString(),
      ),
    copyFile: jest.fn(async (source, target) => {
      if (platform === 'ios' && files.has(target)) {
        throw createNativeError('NSCocoaErrorDomain:516', 'File exists');
      }
      writeText('copyFile', target, readText(source));
    }),
    async mkdir(directory) {
      directoryTimes.set(directory, Date.now() / 1000);
    },
    readDir: async parent =>
      [...directoryTimes]
        .filter(([directory]) => path.dirname(directory) === parent)
        .map(([directory, mtime]) => ({ path: directory, mtime })),
    async unlink(target) {
      if (!(await hasPath(target))) {
        throw createNativeError('ENOENT', 'File does not exist');
      }
      for (const entryPath of [...files.keys(), ...directoryTimes.keys()]) {
        if (`${entryPath}/`.startsWith(`${target}/`)) {
          files.delete(entryPath);
          directoryTimes.delete(entryPath);
        }
      }
    },
  };
  return disk;
}

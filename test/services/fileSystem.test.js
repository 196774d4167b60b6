import { createNativeError } from './mocks/disk';
import { addExport, loadServices, PLATFORMS } from './mocks/mockDevice';

const BYTES = Uint8Array.of(0, 0xc3, 0xbc, 10);
const SHARED_DIRECTORIES = {
  ios: '/app/Documents',
  android: '/storage/Download/Laneway',
};
const DATABASE_PATHS = {
  ios: '/app/Documents/.laneway.db',
  android: '/app/databases/.laneway.db',
};

describe.each(PLATFORMS)('fileSystem on %s', platform => {
  const sharedDirectory = SHARED_DIRECTORIES[platform];
  let disk;
  let fileSystem;

  beforeEach(() => {
    ({ disk, fileSystem } = loadServices(platform));
  });

  test('reads the bytes of a cache file by its relative path', async () => {
    await fileSystem.writeCacheFile('thumbnails/1.svg', BYTES);
    expect(await fileSystem.readCacheFile('thumbnails/1.svg')).toEqual(BYTES);
  });

  test('reads the bytes of a cache file by the returned path', async () => {
    const path = await fileSystem.writeCacheFile('exports/50% #1.svg', BYTES);
    expect(await fileSystem.readFile(path)).toEqual(BYTES);
  });

  test('returns null for a file in a deleted cache directory', async () => {
    await fileSystem.writeCacheFile('thumbnails/1.svg', BYTES);
    await fileSystem.deleteCacheDirectory('thumbnails');
    expect(await fileSystem.readCacheFile('thumbnails/1.svg')).toBeNull();
  });

  test('ignores the deletion of an absent file', async () => {
    await expect(fileSystem.deleteFile('/tmp/absent')).resolves.toBeUndefined();
  });

  test('rejects a cache write with diskFull', async () => {
    disk.isFull = true;
    await expect(
      fileSystem.writeCacheFile('exports/1', BYTES),
    ).rejects.toMatchObject({ code: 'diskFull' });
  });

  test('copies a file to the shared directory', async () => {
    const savedFile = await fileSystem.saveToSharedFiles(addExport(disk));
    expect(savedFile).toEqual({
      path: `${sharedDirectory}/Order.pdf`,
      name: 'Order.pdf',
    });
    expect(disk.readText(savedFile.path)).toBe('exported');
  });

  test.each([
    ['Order.pdf', 'Order (3).pdf'],
    ['Order v1.2.pdf', 'Order v1.2 (3).pdf'],
    ['Order', 'Order (3)'],
  ])('saves a third %s as %s', async (name, expectedName) => {
    const file = addExport(disk, { name });
    await fileSystem.saveToSharedFiles(file);
    await fileSystem.saveToSharedFiles(file);
    expect((await fileSystem.saveToSharedFiles(file)).name).toBe(expectedName);
  });

  test('leaves no truncated shared file on a full disk', async () => {
    disk.isFull = true;
    await expect(
      fileSystem.saveToSharedFiles(addExport(disk)),
    ).rejects.toMatchObject({ code: 'diskFull' });
    expect(disk.files.has(`${sharedDirectory}/Order.pdf`)).toBe(false);
  });

  test('keeps the code of a failure that is not a full disk', async () => {
    const file = addExport(disk, { path: '/tmp/absent' });
    await expect(fileSystem.saveToSharedFiles(file)).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });

  test('rejects a name with a path separator', async () => {
    const file = addExport(disk, { name: '../Order.pdf' });
    await expect(fileSystem.saveToSharedFiles(file)).rejects.toThrow(
      'path separator',
    );
  });

  test('copies the database file', async () => {
    disk.files.set(DATABASE_PATHS[platform], 'pages');
    expect(disk.readText(await fileSystem.copyDatabaseToCache())).toBe('pages');
  });
});

describe('shared storage on Android', () => {
  test.each([
    [24, 1],
    [29, 1],
    [30, 0],
  ])(
    'at API level %i requests the permission %i times',
    async (apiLevel, requestCount) => {
      const { disk, fileSystem, requestPermission } = loadServices('android', {
        apiLevel,
      });
      await fileSystem.saveToSharedFiles(addExport(disk));
      expect(requestPermission).toHaveBeenCalledTimes(requestCount);
    },
  );

  test.each(['denied', 'never_ask_again'])(
    'rejects with permissionDenied after %s',
    async result => {
      const { disk, fileSystem, requestPermission } = loadServices('android', {
        apiLevel: 28,
      });
      requestPermission.mockResolvedValue(result);
      await expect(
        fileSystem.saveToSharedFiles(addExport(disk)),
      ).rejects.toMatchObject({ code: 'permissionDenied' });
    },
  );

  test('rejects with permissionDenied when another app owns the name', async () => {
    const { disk, fileSystem } = loadServices('android');
    disk.nativeModule.copyFile.mockRejectedValue(
      createNativeError(
        'ENOENT',
        'ENOENT: open failed: EACCES (Permission denied)',
      ),
    );
    await expect(
      fileSystem.saveToSharedFiles(addExport(disk)),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  test('adds the saved file to the media index', async () => {
    const { disk, fileSystem } = loadServices('android');
    await fileSystem.saveToSharedFiles(addExport(disk));
    expect(disk.nativeModule.scanFile).toHaveBeenCalledWith(
      '/storage/Download/Laneway/Order.pdf',
    );
  });
});

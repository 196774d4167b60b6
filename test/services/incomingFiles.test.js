import { setImmediate as flushPromises } from 'node:timers/promises';
import { loadServices, PLATFORMS } from './mocks/mockDevice';

const NAME = 'Prüfung #1.bpmn';
const ENCODED_NAME = 'Pr%C3%BCfung%20%231.bpmn';
const CONTENT_URI = 'content://downloads/document/msf%3A42';
const SOURCES = {
  ios: {
    diskPath: `/tmp/${NAME}`,
    pickedUri: `file:///tmp/${ENCODED_NAME}`,
    openedUrl: `file:///tmp/${ENCODED_NAME}`,
  },
  android: {
    diskPath: CONTENT_URI,
    pickedUri: CONTENT_URI,
    openedUrl: `${CONTENT_URI}#${ENCODED_NAME}`,
  },
};

describe.each(PLATFORMS)('receiving a file on %s', platform => {
  const { diskPath, pickedUri, openedUrl } = SOURCES[platform];

  function loadWithSource(options) {
    const device = loadServices(platform, options);
    device.disk.files.set(diskPath, '<definitions/>');
    device.sheets.pickedDocument = { uri: pickedUri, name: NAME };
    return device;
  }

  describe('documentPicker.pickFile', () => {
    test('returns a copy that outlives the source', async () => {
      const { disk, documentPicker } = loadWithSource();
      const file = await documentPicker.pickFile();
      disk.files.delete(diskPath);
      expect(file).toMatchObject({ name: NAME, size: 14 });
      expect(disk.readText(file.path)).toBe('<definitions/>');
    });

    test('returns null when cancelled', async () => {
      const { documentPicker, sheets } = loadWithSource();
      sheets.isCancelled = true;
      expect(await documentPicker.pickFile()).toBeNull();
    });

    test('rejects with diskFull when there is no space for the copy', async () => {
      const { disk, documentPicker } = loadWithSource();
      disk.isFull = true;
      await expect(documentPicker.pickFile()).rejects.toMatchObject({
        code: 'diskFull',
      });
    });
  });

  describe('incomingFiles', () => {
    async function subscribeToFiles({ incomingFiles }) {
      const files = [];
      const errors = [];
      const unsubscribe = incomingFiles.subscribe(
        file => files.push(file),
        error => errors.push(error),
      );
      await flushPromises();
      return { files, errors, unsubscribe };
    }

    test('delivers a file opened while the app runs', async () => {
      const device = loadWithSource();
      const { files } = await subscribeToFiles(device);
      device.emitUrl(openedUrl);
      await flushPromises();
      expect(files).toMatchObject([{ name: NAME, size: 14 }]);
    });

    test('delivers the file that launched the app', async () => {
      const { files } = await subscribeToFiles(
        loadWithSource({ launchUrl: openedUrl }),
      );
      expect(files).toMatchObject([{ name: NAME }]);
    });

    test('does not repeat the launch file for a second subscriber', async () => {
      const device = loadWithSource({ launchUrl: openedUrl });
      const { unsubscribe } = await subscribeToFiles(device);
      unsubscribe();
      expect((await subscribeToFiles(device)).files).toEqual([]);
    });

    test('holds a file that arrives between two subscriptions', async () => {
      const device = loadWithSource();
      const { unsubscribe } = await subscribeToFiles(device);
      unsubscribe();
      device.emitUrl(openedUrl);
      expect((await subscribeToFiles(device)).files).toMatchObject([
        { name: NAME },
      ]);
    });

    test('reports a file that cannot be read', async () => {
      const { errors } = await subscribeToFiles(
        loadServices(platform, { launchUrl: openedUrl }),
      );
      expect(errors).toMatchObject([{ code: 'ENOENT' }]);
    });

    test('ignores a URL that is not a file', async () => {
      const device = loadServices(platform, { launchUrl: 'laneway://open' });
      expect(await subscribeToFiles(device)).toMatchObject({
        files: [],
        errors: [],
      });
    });
  });
});

import { addExport, loadServices, PLATFORMS } from './mocks/mockDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
const CANCELLABLE_DESTINATIONS = {
  shareFile: ({ share }, file) => share.shareFile(file),
  saveFile: ({ documentPicker }, file) => documentPicker.saveFile(file),
  upload: ({ cloudFileService }, { path, name }) =>
    cloudFileService.upload(path, name),
};
const DESTINATIONS = {
  ...CANCELLABLE_DESTINATIONS,
  mailFile: ({ share }, file) => share.mailFile(file),
};

describe.each(PLATFORMS)('system sheets on %s', platform => {
  let device;

  beforeEach(() => {
    device = loadServices(platform);
  });
  afterEach(() => jest.useRealTimers());

  describe.each(Object.entries(DESTINATIONS))('%s', (method, sendFile) => {
    test.each(['Order.pdf', 'Prüfung v1.2 #3, 50% 🚚.pdf'])(
      'delivers the file as %s',
      async name => {
        await sendFile(device, addExport(device.disk, { name }));
        expect(device.sheets.deliveredFiles).toMatchObject([
          { name, text: 'exported' },
        ]);
      },
    );

    test('keeps an extension that the system does not know', async () => {
      const file = addExport(device.disk, {
        name: 'Order.bpmn',
        mimeType: 'application/xml',
      });
      await sendFile(device, file);
      expect(device.sheets.deliveredFiles[0].name).toBe('Order.bpmn');
    });

    test('rejects with diskFull when there is no space for the copy', async () => {
      device.disk.isFull = true;
      await expect(
        sendFile(device, addExport(device.disk)),
      ).rejects.toMatchObject({ code: 'diskFull' });
    });
  });

  describe.each(Object.entries(CANCELLABLE_DESTINATIONS))(
    'result of %s',
    (method, sendFile) => {
      test('is true when the sheet completes', async () => {
        expect(await sendFile(device, addExport(device.disk))).toBe(true);
      });

      test('is false when the sheet is cancelled', async () => {
        device.sheets.isCancelled = true;
        expect(await sendFile(device, addExport(device.disk))).toBe(false);
      });
    },
  );

  test('mails the subject, message and MIME type', async () => {
    await device.share.mailFile(
      addExport(device.disk, { subject: 'Order', message: 'Attached.' }),
    );
    expect(device.sheets.deliveredFiles).toMatchObject([
      {
        social: 'email',
        subject: 'Order',
        message: 'Attached.',
        type: 'application/pdf',
      },
    ]);
  });

  test('rejects mail when the device has no mail app', async () => {
    device.sheets.hasMail = false;
    await expect(device.share.mailFile(addExport(device.disk))).rejects.toThrow(
      /not (available|installed)/,
    );
  });

  test('rejects a save whose result holds an error', async () => {
    device.sheets.pickerModule.writeDocuments.mockResolvedValue([
      { error: 'No output stream' },
    ]);
    await expect(
      device.documentPicker.saveFile(addExport(device.disk)),
    ).rejects.toThrow('No output stream');
  });

  test.each([
    ['keeps', 0.5, true],
    ['deletes', 2, false],
  ])('%s a shared copy after %d days', async (verb, dayCount, isKept) => {
    await device.share.shareFile(addExport(device.disk));
    jest.useFakeTimers({ now: Date.now() + dayCount * DAY_MS });
    await device.share.shareFile(addExport(device.disk));
    const [firstFile] = device.sheets.deliveredFiles;
    expect(device.disk.files.has(firstFile.path)).toBe(isKept);
  });
});

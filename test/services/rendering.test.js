import { loadServices, PLATFORMS } from './mocks/mockDevice';

const PRINT_JOB = { html: '<p>Order</p>', width: 595.28, height: 841.89 };
const VIEW_REF = { current: 42 };

describe('printer', () => {
  function loadPrinter(platform) {
    const device = loadServices(platform);
    device.expo.printToFileAsync.mockResolvedValue({
      uri: 'file:///My%20App/Print/1.pdf',
      numberOfPages: 2,
    });
    return device;
  }

  test.each([
    ['ios', 2],
    ['android', null],
  ])(
    'on %s returns the path and a pageCount of %s',
    async (platform, pageCount) => {
      const { printer } = loadPrinter(platform);
      expect(await printer.printToPdf(PRINT_JOB)).toEqual({
        path: '/My App/Print/1.pdf',
        pageCount,
      });
    },
  );

  test.each(PLATFORMS)(
    'on %s rounds the page size up to whole points',
    async platform => {
      const { expo, printer } = loadPrinter(platform);
      await printer.printToPdf(PRINT_JOB);
      expect(expo.printToFileAsync).toHaveBeenCalledWith(
        expect.objectContaining({
          html: '<p>Order</p>',
          width: 596,
          height: 842,
        }),
      );
    },
  );

  test('on ios passes the margin as an option', async () => {
    const { expo, printer } = loadPrinter('ios');
    await printer.printToPdf({ ...PRINT_JOB, margin: 36 });
    expect(expo.printToFileAsync.mock.lastCall[0].margins).toEqual({
      top: 36,
      right: 36,
      bottom: 36,
      left: 36,
    });
  });

  test('on android ignores the system text size', async () => {
    const { expo, printer } = loadPrinter('android');
    await printer.printToPdf(PRINT_JOB);
    expect(expo.printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
  });

  test.each(PLATFORMS)('on %s rejects with diskFull', async platform => {
    const { disk, expo, printer } = loadPrinter(platform);
    disk.isFull = true;
    expo.printToFileAsync.mockRejectedValue(new Error('Could not save PDF'));
    await expect(printer.printToPdf(PRINT_JOB)).rejects.toMatchObject({
      code: 'diskFull',
    });
  });
});

describe.each([
  ['ios', '/My App/1.jpg'],
  ['android', 'file:///My%20App/1.jpg'],
])('viewCapture on %s', (platform, nativeResult) => {
  let device;
  let captureRef;
  const captureJpg = () =>
    device.viewCapture.captureView(VIEW_REF, { format: 'jpg' });

  beforeEach(() => {
    device = loadServices(platform);
    captureRef =
      device.nativeModules.RNViewShot.captureRef.mockResolvedValue(
        nativeResult,
      );
  });

  test('returns a plain path', async () => {
    expect(await captureJpg()).toBe('/My App/1.jpg');
  });

  test('renders in context at the size of the view', async () => {
    await captureJpg();
    const [, options] = captureRef.mock.lastCall;
    expect(options).toMatchObject({ format: 'jpg', useRenderInContext: true });
    expect(options).not.toHaveProperty('width');
  });

  test('rejects with diskFull', async () => {
    device.disk.isFull = true;
    captureRef.mockRejectedValue(new Error('Failed to capture view snapshot'));
    await expect(captureJpg()).rejects.toMatchObject({ code: 'diskFull' });
  });
});

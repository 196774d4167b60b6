import { act, screen } from '@testing-library/react-native';
import {
  CLOUD_LINK,
  completeExport,
  openExport,
  startExport,
} from '../../helpers/exportScreen';
import { pressControl, silenceNextWarning } from '../../helpers/renderApp';

const OFFLINE_TITLE = 'No connection—saved to shared files instead?';

afterEach(() => {
  jest.useRealTimers();
});

test('attaches the file to a mail', async () => {
  const { services } = await openExport();

  await completeExport('Mail');

  expect(services.share.mailedFiles).toMatchObject([
    { name: 'Returns.pdf', subject: 'Returns' },
  ]);
});

test('opens the share sheet when mail is refused', async () => {
  const { services } = await openExport();
  services.share.setMailRefused(true);

  await completeExport('Mail');

  expect(services.share.sharedFiles).toMatchObject([{ name: 'Returns.pdf' }]);
});

test('shows no message when the share sheet is dismissed', async () => {
  const { services } = await openExport();
  services.share.setCancelled(true);

  await completeExport();

  expect(screen.queryByRole('alert')).toBeNull();
});

test('saves beside a shared file of the same name', async () => {
  const { services } = await openExport();
  services.fileSystem.addFile('/shared/Returns.pdf', 'earlier');

  await completeExport('Shared files');

  expect(
    screen.getByText('Saved to shared files: Returns (2).pdf'),
  ).toBeOnTheScreen();
});

test('offers the save sheet when storage permission is refused', async () => {
  const { services } = await openExport();
  services.fileSystem.setPermissionDenied(true);

  await startExport('Shared files');
  await pressControl('Choose a place');

  expect(services.documentPicker.savedFiles).toMatchObject([
    { name: 'Returns.pdf' },
  ]);
});

test('says that the disk is full', async () => {
  const { services } = await openExport();
  services.fileSystem.setDiskFull(true);
  silenceNextWarning();

  await completeExport('SVG');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test('hands the file to the cloud drive', async () => {
  const { services } = await openExport();

  await completeExport('Cloud drive');

  expect(services.documentPicker.savedFiles).toMatchObject([
    { name: 'Returns.pdf' },
  ]);
});

test('deletes the offline copy on Discard', async () => {
  const { services } = await openExport();
  services.fileSystem.addFile('/shared/Returns.pdf', 'earlier');
  services.network.setOnline(false);

  await startExport('Cloud drive');
  await pressControl('Discard');

  expect(services.fileSystem.listPaths('/shared')).toEqual([
    '/shared/Returns.pdf',
  ]);
});

describe('cloud file service', () => {
  async function startUpload(mode, delayMs) {
    const { services } = await openExport({
      settings: { cloudLink: CLOUD_LINK },
    });
    services.cloudFileService.setMode(mode, delayMs);
    await pressControl('Cloud file service', 'radio');
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    await startExport();
    return services;
  }

  const advanceTime = delayMs =>
    act(() => jest.advanceTimersByTimeAsync(delayMs));

  test('asks to connect first', async () => {
    await openExport();

    await startExport('Cloud file service');
    await pressControl('Connect');

    expect(
      await screen.findByText('Handed to Dropbox: Returns.pdf'),
    ).toBeOnTheScreen();
  });

  test.each(['unreachable', 'refuse', 'slow'])(
    'falls back to shared files in the mode %s',
    async mode => {
      const { fileSystem } = await startUpload(mode);

      await advanceTime(15100);

      expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
      expect(fileSystem.listPaths('/shared')).toEqual(['/shared/Returns.pdf']);
    },
  );

  test.each([
    ['an upload of 14 seconds', 'slow', 14000],
    ['a minute in the system sheet', 'slowSheet', 60000],
  ])('succeeds after %s', async (title, mode, delayMs) => {
    await startUpload(mode, delayMs);

    await advanceTime(delayMs + 100);

    expect(
      screen.getByText('Handed to Dropbox: Returns.pdf'),
    ).toBeOnTheScreen();
  });

  test('does not fall back when the sheet is cancelled', async () => {
    const { fileSystem } = await startUpload('cancelSheet');

    await advanceTime(20000);

    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
    expect(fileSystem.listPaths('/shared')).toEqual([]);
  });

  test('stops a slow upload on Cancel', async () => {
    const { cloudFileService, fileSystem } = await startUpload('slow');
    await advanceTime(5000);

    await pressControl('Cancel');
    await advanceTime(30000);

    expect(cloudFileService.uploads).toEqual([]);
    expect(fileSystem.listPaths('/shared')).toEqual([]);
  });
});

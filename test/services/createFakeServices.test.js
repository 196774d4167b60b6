import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { mockDevice } from './mocks/mockDevice';

function listMethods(services) {
  return Object.entries(services).flatMap(([serviceName, service]) => [
    serviceName,
    ...Object.keys(service).map(method => `${serviceName}.${method}`),
  ]);
}

test('fakes every native method except openSqlConnection', () => {
  mockDevice('ios');
  const {
    createNativeServices,
  } = require('../../src/services/createNativeServices');
  const fakeMethods = listMethods(createFakeServices());
  const missingMethods = listMethods(createNativeServices()).filter(
    method => !fakeMethods.includes(method),
  );
  expect(missingMethods).toEqual(['openSqlConnection']);
});

describe('fake cloudFileService', () => {
  function startUpload(mode) {
    const { cloudFileService, fileSystem } = createFakeServices();
    fileSystem.addFile('/cache/1', 'exported');
    cloudFileService.setMode(mode);
    return {
      fileSystem,
      upload: cloudFileService.upload('/cache/1', 'Order.pdf'),
    };
  }

  afterEach(() => jest.useRealTimers());

  test('stores an upload in a temporary directory', async () => {
    const { fileSystem, upload } = startUpload('succeed');
    await upload;
    expect(fileSystem.listPaths('/tmp/cloud')).toEqual([
      '/tmp/cloud/Order.pdf',
    ]);
  });

  test('takes 20 seconds in slow mode', async () => {
    jest.useFakeTimers();
    const { fileSystem, upload } = startUpload('slow');
    await jest.advanceTimersByTimeAsync(19999);
    expect(fileSystem.listPaths('/tmp/cloud')).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(await upload).toBe(true);
  });

  test.each([
    ['unreachable', 'network'],
    ['refuse', 'auth'],
  ])('in %s mode rejects with %s', async (mode, code) => {
    await expect(startUpload(mode).upload).rejects.toMatchObject({ code });
  });
});

test('records a shared file unless the fake sheet is cancelled', async () => {
  const { fileSystem, share } = createFakeServices();
  const { path } = fileSystem.addFile('/cache/1', 'exported');
  await share.shareFile({ path, name: 'Shared.pdf' });
  share.setCancelled(true);
  await share.shareFile({ path, name: 'Cancelled.pdf' });
  expect(share.sharedFiles).toMatchObject([{ name: 'Shared.pdf' }]);
});

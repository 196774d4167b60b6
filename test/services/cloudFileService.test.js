import { addExport, loadServices, PLATFORMS } from './mocks/mockDevice';

describe.each(PLATFORMS)('cloudFileService on %s', platform => {
  test('connects without a token', async () => {
    const { cloudFileService } = loadServices(platform);
    const account = { provider: 'Dropbox', accountLabel: 'Work' };
    expect(await cloudFileService.connect(account)).toStrictEqual(account);
  });

  test('rejects with network and opens no sheet when offline', async () => {
    const { cloudFileService, disk, expo } = loadServices(platform);
    expo.getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    const onSheetOpen = jest.fn();
    const upload = cloudFileService.upload(addExport(disk).path, 'Order.pdf', {
      onSheetOpen,
    });
    await expect(upload).rejects.toMatchObject({ code: 'network' });
    expect(onSheetOpen).not.toHaveBeenCalled();
  });

  test('opens no sheet once signal is aborted', async () => {
    const { cloudFileService, disk, sheets } = loadServices(platform);
    await cloudFileService.upload(addExport(disk).path, 'Order.pdf', {
      signal: AbortSignal.abort(),
    });
    expect(sheets.deliveredFiles).toEqual([]);
  });

  test('calls onSheetOpen before the sheet takes the file', async () => {
    const { cloudFileService, disk, sheets } = loadServices(platform);
    const onSheetOpen = jest.fn(() => sheets.deliveredFiles.length);
    await cloudFileService.upload(addExport(disk).path, 'Order.pdf', {
      onSheetOpen,
    });
    expect(onSheetOpen).toHaveReturnedWith(0);
  });
});

describe.each(PLATFORMS)('keychain on %s', platform => {
  test('returns the stored token', async () => {
    const { keychain } = loadServices(platform);
    await keychain.setToken('token-1');
    expect(await keychain.getToken()).toBe('token-1');
  });

  test('returns null once the token is deleted', async () => {
    const { keychain } = loadServices(platform);
    await keychain.setToken('token-1');
    await keychain.deleteToken();
    expect(await keychain.getToken()).toBeNull();
  });
});

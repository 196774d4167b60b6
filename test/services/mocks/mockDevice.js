import { EventEmitter } from 'node:events';
import { createDisk } from './disk';
import { createKeychainModule } from './keychainModule';
import { mockExpoPackages } from './mockExpoPackages';
import { createSqliteModule } from './sqliteModule';
import { createSystemSheets } from './systemSheets';

export const PLATFORMS = ['ios', 'android'];

/**
 * Resets the module registry and mocks the native modules of `platform`. The
 * JavaScript of the React Native libraries runs unchanged on top of them.
 */
export function mockDevice(platform, { apiLevel = 36, launchUrl = null } = {}) {
  jest.resetModules();
  const {
    Linking,
    NativeModules,
    PermissionsAndroid,
    Platform,
  } = require('react-native');

  Platform.OS = platform;
  Platform.select = options =>
    options[platform] ?? options.native ?? options.default;
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(platform === 'android' ? apiLevel : '18.0');

  const disk = createDisk(platform);
  const sheets = createSystemSheets(platform, disk);
  Object.assign(NativeModules, {
    ReactNativeFs: disk.nativeModule,
    RNDocumentPicker: sheets.pickerModule,
    RNKeychainManager: createKeychainModule(platform),
    RNShare: sheets.shareModule,
    RNViewShot: { captureRef: jest.fn() },
    SQLite: createSqliteModule(platform),
  });

  const linkingEvents = new EventEmitter();
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  Linking.addEventListener.mockImplementation((type, listener) => {
    linkingEvents.on(type, listener);
    return { remove: () => linkingEvents.off(type, listener) };
  });

  const displayModule = new EventEmitter();
  return {
    disk,
    sheets,
    expo: mockExpoPackages(displayModule),
    nativeModules: NativeModules,
    requestPermission: jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('granted'),
    emitUrl: url => linkingEvents.emit('url', { url }),
    emitDisplayState: isExternal =>
      displayModule.emit('onChange', { isExternal }),
  };
}

/** Returns the native services together with the controls of their device. */
export function loadServices(platform, options) {
  const device = mockDevice(platform, options);
  const {
    createNativeServices,
  } = require('../../../src/services/createNativeServices');
  return { ...device, ...createNativeServices() };
}

/** Stores an export outside the cache, under a name other than its own. */
export function addExport(disk, overrides) {
  disk.files.set('/tmp/1234', 'exported');
  return {
    path: '/tmp/1234',
    name: 'Order.pdf',
    mimeType: 'application/pdf',
    ...overrides,
  };
}

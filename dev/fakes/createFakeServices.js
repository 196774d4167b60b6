import { createFakeCloudFileService } from './cloudFileService';
import {
  createFakeClipboard,
  createFakeDisplay,
  createFakeHaptics,
  createFakeKeychain,
  createFakeLocale,
  createFakeNetwork,
  createFakeScreenReader,
  createFakeSplashScreen,
} from './device';
import { FakeDatePicker } from './FakeDatePicker';
import {
  createFakeDocumentPicker,
  createFakeIncomingFiles,
  createFakeShare,
} from './fileExchange';
import { createFakeFileSystem } from './fileSystem';
import { createFakePrinter, createFakeViewCapture } from './rendering';

/** Every service in docs/services.md except `openSqlConnection`. */
export function createFakeServices() {
  const fileSystem = createFakeFileSystem();
  const network = createFakeNetwork();

  return {
    clipboard: createFakeClipboard(),
    cloudFileService: createFakeCloudFileService(fileSystem, network),
    DatePicker: FakeDatePicker,
    display: createFakeDisplay(),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    incomingFiles: createFakeIncomingFiles(fileSystem),
    keychain: createFakeKeychain(),
    locale: createFakeLocale(),
    network,
    printer: createFakePrinter(fileSystem),
    screenReader: createFakeScreenReader(),
    share: createFakeShare(fileSystem),
    splashScreen: createFakeSplashScreen(),
    viewCapture: createFakeViewCapture(fileSystem),
  };
}

import { clipboard } from './clipboard';
import { cloudFileService } from './cloudFileService';
import { DatePicker } from './DatePicker';
import { createDisplay } from './display';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { createIncomingFiles } from './incomingFiles';
import { keychain } from './keychain';
import { locale } from './locale';
import { network } from './network';
import { printer } from './printer';
import { createScreenReader } from './screenReader';
import { share } from './share';
import { createSplashScreen } from './splashScreen';
import { openSqlConnection } from './sqlConnection';
import { viewCapture } from './viewCapture';

/** The device implementation of the interface in docs/services.md. */
export function createNativeServices() {
  return {
    clipboard,
    cloudFileService,
    DatePicker,
    display: createDisplay(),
    documentPicker,
    fileSystem,
    haptics,
    incomingFiles: createIncomingFiles(),
    keychain,
    locale,
    network,
    openSqlConnection,
    printer,
    screenReader: createScreenReader(),
    share,
    splashScreen: createSplashScreen(),
    viewCapture,
  };
}

import { createNativeError } from './disk';

/** The native sides of react-native-share and the document picker. */
export function createSystemSheets(platform, disk) {
  const isIos = platform === 'ios';
  const sheets = {
    deliveredFiles: [],
    hasMail: true,
    isCancelled: false,
    pickedDocument: null,
  };

  function readSharedFile({ url, urls }) {
    const file = disk.readUri(urls?.[0] ?? url);
    if (!isIos && !file.path.startsWith('/app/cache/')) {
      throw createNativeError('EUNSPECIFIED', 'The content URI is null');
    }
    return file;
  }

  function throwIfCancelled(code) {
    if (sheets.isCancelled) {
      throw createNativeError(code);
    }
  }

  function composeIosMail(options) {
    if (options.message === undefined) {
      return new Promise(() => {});
    }
    if (!sheets.hasMail) {
      throw createNativeError(
        'com.rnshare',
        'Mail services are not available.',
      );
    }
    const [url] = options.urls;
    const name = options.filename
      ? `${options.filename}.${url.split('.').pop()}`
      : url.split('/').pop();
    sheets.deliveredFiles.push({
      ...options,
      ...readSharedFile(options),
      name,
    });
    return [true, ''];
  }

  function composeAndroidMail(options) {
    sheets.deliveredFiles.push({ ...options, ...readSharedFile(options) });
    return { success: true };
  }

  sheets.shareModule = {
    getConstants: () => ({ EMAIL: 'email' }),
    isBase64File: async () => false,
    isPackageInstalled: async () => sheets.hasMail,
    shareSingle: async options =>
      isIos ? composeIosMail(options) : composeAndroidMail(options),
    async open(options) {
      if (isIos && options.saveToFiles) {
        throwIfCancelled('CANCELLED');
      }
      if (!sheets.isCancelled) {
        sheets.deliveredFiles.push({ ...options, ...readSharedFile(options) });
      }
      return { success: !sheets.isCancelled };
    },
  };

  async function saveAndroidDocument({ sourceUris, fileName, mimeType }) {
    throwIfCancelled('OPERATION_CANCELED');
    if (!mimeType) {
      throw createNativeError('OTHER_PRESENTING_ERROR', 'No MIME type');
    }
    const name = mimeType.endsWith('/xml') ? `${fileName}.xml` : fileName;
    sheets.deliveredFiles.push({ ...disk.readUri(sourceUris[0]), name });
    return { uri: 'content://documents/1' };
  }

  sheets.pickerModule = {
    async pick() {
      throwIfCancelled('OPERATION_CANCELED');
      return [sheets.pickedDocument];
    },
    saveDocument: saveAndroidDocument,
    writeDocuments: jest.fn(async ({ sourceUris }) => {
      if (isIos) {
        throwIfCancelled('OPERATION_CANCELED');
        sheets.deliveredFiles.push(disk.readUri(sourceUris[0]));
      }
      return [{ error: null }];
    }),
  };
  return sheets;
}

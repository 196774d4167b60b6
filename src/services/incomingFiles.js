import { Linking } from 'react-native';
import { copyIncomingFile } from './transferFiles';

const FILE_URL_PATTERN = /^(content|file):\/\//;

// A content URI need not contain the file name, so MainActivity appends the
// name as the fragment.
async function receiveFile(url) {
  const [uri, fragment] = url.split('#');
  const name = decodeURIComponent(fragment ?? uri)
    .split('/')
    .pop();
  return copyIncomingFile({ uri, name });
}

/** Listens from creation, so that no file is lost while the app is loading. */
export function createIncomingFiles() {
  const pendingUrls = [];
  let subscriber = null;

  function deliverPendingFiles() {
    while (subscriber && pendingUrls.length > 0) {
      const { onFile, onError } = subscriber;
      receiveFile(pendingUrls.shift()).then(onFile, onError);
    }
  }

  function enqueueUrl(url) {
    if (url && FILE_URL_PATTERN.test(url)) {
      pendingUrls.push(url);
      deliverPendingFiles();
    }
  }

  Linking.getInitialURL().then(enqueueUrl);
  Linking.addEventListener('url', ({ url }) => enqueueUrl(url));

  return {
    subscribe(onFile, onError) {
      subscriber = { onFile, onError };
      deliverPendingFiles();
      return () => {
        subscriber = null;
      };
    },
  };
}

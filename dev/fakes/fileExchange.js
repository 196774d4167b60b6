async function attachBytes(fileSystem, file) {
  return { ...file, bytes: await fileSystem.readFile(file.path) };
}

function addNamedFile(fileSystem, path, { name, content }) {
  return { ...fileSystem.addFile(path, content), name };
}

function createFakeSheet(fileSystem) {
  const files = [];
  let isCancelled = false;

  return {
    files,
    async sendFile(file) {
      if (isCancelled) {
        return false;
      }
      files.push(await attachBytes(fileSystem, file));
      return true;
    },
    setCancelled(value) {
      isCancelled = value;
    },
  };
}

export function createFakeDocumentPicker(fileSystem) {
  const saveSheet = createFakeSheet(fileSystem);
  let nextFile = null;

  return {
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file && addNamedFile(fileSystem, '/cache/picked/file', file);
    },
    saveFile: saveSheet.sendFile,

    savedFiles: saveSheet.files,
    setCancelled: saveSheet.setCancelled,
    setNextFile(file) {
      nextFile = file;
    },
  };
}

export function createFakeShare(fileSystem) {
  const shareSheet = createFakeSheet(fileSystem);
  const mailedFiles = [];
  let isMailRefused = false;

  return {
    shareFile: shareSheet.sendFile,
    async mailFile(file) {
      if (isMailRefused) {
        throw new Error('Mail services are not available.');
      }
      mailedFiles.push(await attachBytes(fileSystem, file));
    },

    sharedFiles: shareSheet.files,
    mailedFiles,
    setCancelled: shareSheet.setCancelled,
    setMailRefused(value) {
      isMailRefused = value;
    },
  };
}

export function createFakeIncomingFiles(fileSystem) {
  const subscribers = new Set();
  let launchFile = null;
  let fileCount = 0;

  return {
    subscribe(onFile, onError) {
      const subscriber = { onFile, onError };
      subscribers.add(subscriber);
      if (launchFile) {
        Promise.resolve(launchFile).then(onFile);
        launchFile = null;
      }
      return () => {
        subscribers.delete(subscriber);
      };
    },

    /** Before the first subscription, this simulates a cold start. */
    emitFile(source) {
      fileCount += 1;
      const path = `/cache/incoming/${fileCount}`;
      const file = addNamedFile(fileSystem, path, source);
      launchFile = subscribers.size === 0 ? file : null;
      subscribers.forEach(({ onFile }) => onFile(file));
    },
    emitError(error) {
      subscribers.forEach(({ onError }) => onError(error));
    },
  };
}

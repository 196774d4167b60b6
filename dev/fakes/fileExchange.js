async function attachBytes(fileSystem, file) {
  return { ...file, bytes: await fileSystem.readFile(file.path) };
}

function addNamedFile(fileSystem, path, { name, content }) {
  return { ...fileSystem.addFile(path, content), name };
}

export function createFakeDocumentPicker(fileSystem) {
  const savedFiles = [];
  let nextFile = null;
  let isCancelled = false;

  return {
    async pickFile() {
      const file = nextFile;
      nextFile = null;
      return file && addNamedFile(fileSystem, '/cache/picked/file', file);
    },
    async saveFile(file) {
      if (isCancelled) {
        return false;
      }
      savedFiles.push(await attachBytes(fileSystem, file));
      return true;
    },

    savedFiles,
    setNextFile(file) {
      nextFile = file;
    },
    setCancelled(value) {
      isCancelled = value;
    },
  };
}

export function createFakeShare(fileSystem) {
  const sharedFiles = [];
  const mailedFiles = [];
  let isCancelled = false;
  let isMailRefused = false;

  return {
    async shareFile(file) {
      if (isCancelled) {
        return false;
      }
      sharedFiles.push(await attachBytes(fileSystem, file));
      return true;
    },
    async mailFile(file) {
      if (isMailRefused) {
        throw new Error('Mail services are not available.');
      }
      mailedFiles.push(await attachBytes(fileSystem, file));
    },

    sharedFiles,
    mailedFiles,
    setCancelled(value) {
      isCancelled = value;
    },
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

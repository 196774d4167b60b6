import { utf8fromString, utf8fromStringLoose } from '@exodus/bytes/utf8.js';

/** Writes the HTML itself where the device writes a PDF. */
export function createFakePrinter(fileSystem) {
  const printJobs = [];
  let nextPageCounts = [];

  return {
    async printToPdf(job) {
      printJobs.push(job);
      const path = await fileSystem.writeCacheFile(
        `print/${printJobs.length}.pdf`,
        utf8fromStringLoose(job.html),
      );
      const pageCount = nextPageCounts.length > 0 ? nextPageCounts.shift() : 1;
      return { path, pageCount };
    },

    printJobs,
    setNextPageCounts(pageCounts) {
      nextPageCounts = [...pageCounts];
    },
  };
}

export function createFakeViewCapture(fileSystem) {
  const captures = [];

  return {
    async captureView(viewRef, { format }) {
      if (!viewRef.current) {
        throw new Error('viewRef.current is null');
      }
      captures.push({ format });
      return fileSystem.writeCacheFile(
        `captures/${captures.length}.${format}`,
        utf8fromString(format),
      );
    },

    captures,
  };
}

import { Zip, ZipDeflate } from 'fflate';
import { createFileName } from './createFileName';

const MIME_TYPES = {
  bpmn: 'application/xml',
  jpg: 'image/jpeg',
  laneway: 'application/xml',
  pdf: 'application/pdf',
  png: 'image/png',
  svg: 'image/svg+xml',
  xhtml: 'application/xhtml+xml',
  zip: 'application/zip',
};
const COMPRESSED_EXTENSIONS = ['jpg', 'png'];
const BYTES_PER_STEP = 32 * 1024;

export function createFile(title, extension, bytes) {
  return {
    name: createFileName(title, extension),
    mimeType: MIME_TYPES[extension],
    bytes,
  };
}

function concatBytes(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function* deflateEntry(entry, bytes) {
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
    entry.push(bytes.subarray(start, start + BYTES_PER_STEP));
    yield;
  }
  entry.push(new Uint8Array(0), true);
}

/**
 * Returns { name, mimeType, bytes }: a zip called `archiveTitle` of `parts`, which is [{ title, bytes }].
 * Its entries are numbered, which keeps their order and tells equal titles apart.
 */
export function* zipFiles(parts, { extension, archiveTitle }) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  const level = COMPRESSED_EXTENSIONS.includes(extension) ? 0 : 4;
  const digitCount = String(parts.length).length;
  for (const [index, { title, bytes }] of parts.entries()) {
    const number = String(index + 1).padStart(digitCount, '0');
    const name = createFileName(`${number} ${title}`, extension);
    const entry = new ZipDeflate(name, { level });
    zip.add(entry);
    yield* deflateEntry(entry, bytes);
  }
  zip.end();
  return createFile(archiveTitle, 'zip', concatBytes(chunks));
}

/** Returns the file of the only part, or the zip of several. */
export function* packFiles(parts, options) {
  return parts.length === 1
    ? createFile(parts[0].title, options.extension, parts[0].bytes)
    : yield* zipFiles(parts, options);
}

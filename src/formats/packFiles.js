import { zipSync } from 'fflate';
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

function createFile(title, extension, bytes) {
  return {
    name: createFileName(title, extension),
    mimeType: MIME_TYPES[extension],
    bytes,
  };
}

/**
 * Returns one { name, mimeType, bytes } for `parts`, which is [{ title, bytes }]: the only part,
 * or a zip called `archiveTitle`. Its entries are numbered, which keeps their order and tells equal titles apart.
 */
export function packFiles(parts, { extension, archiveTitle }) {
  if (parts.length === 1) {
    return createFile(parts[0].title, extension, parts[0].bytes);
  }
  const digitCount = String(parts.length).length;
  const entries = parts.map(({ title, bytes }, index) => {
    const number = String(index + 1).padStart(digitCount, '0');
    return [createFileName(`${number} ${title}`, extension), bytes];
  });
  const level = COMPRESSED_EXTENSIONS.includes(extension) ? 0 : 4;
  return createFile(
    archiveTitle,
    'zip',
    zipSync(Object.fromEntries(entries), { level }),
  );
}

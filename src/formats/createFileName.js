import {
  utf8fromString,
  utf8fromStringLoose,
  utf8toString,
} from '@exodus/bytes/utf8.js';

const FALLBACK_BASE_NAME = 'Laneway';
// File systems allow 255 bytes; the rest is for the extension and a suffix such as " (2)".
const MAX_BASE_NAME_BYTES = 200;
// What Android, iOS or Windows forbids, replacement characters, and direction overrides, which can disguise an extension.
const UNSAFE_PATTERN =
  /[<>:"/\\|?*\p{Cc}\u202a-\u202e\u2066-\u2069\ufffd-\uffff]+/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToByteCount(text, maxByteCount) {
  const characters = [...text].slice(0, maxByteCount);
  while (utf8fromString(characters.join('')).length > maxByteCount) {
    characters.pop();
  }
  return characters.join('');
}

/** Returns a name for `title` that is one visible file on every platform. */
export function createFileName(title, extension) {
  // Encoding turns a lone surrogate into a replacement character.
  const safeTitle = utf8toString(utf8fromStringLoose(title))
    .replace(UNSAFE_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .normalize('NFC');
  const baseName = truncateToByteCount(safeTitle, MAX_BASE_NAME_BYTES)
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$1_');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}

// Reads the zip that a backup or project becomes when it exceeds the limits of one file.
import { unzipSync } from 'fflate';
import { ImportError } from '../ImportError';
import { assertFileSize, MAX_UNZIPPED_MEGABYTES } from '../limits';
import { parseXml } from '../xml/parseXml';
import {
  importRecords,
  LANEWAY_OBJECT_NAMES,
  parseRecords,
} from './importLaneway';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// Excludes the hidden "._" entries that macOS adds.
const PART_NAME_PATTERN = /(^|\/)[^./][^/]*\.laneway$/;

export function isArchive(bytes) {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns the bytes of each Laneway file by its name. Sizes are checked before an entry is inflated. */
function unzipParts(bytes) {
  let byteCount = 0;
  function acceptEntry({ name, originalSize }) {
    const isPart = PART_NAME_PATTERN.test(name);
    byteCount += isPart ? originalSize : 0;
    assertFileSize(byteCount, MAX_UNZIPPED_MEGABYTES);
    return isPart;
  }
  try {
    return unzipSync(bytes, { filter: acceptEntry });
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('exchange.errors.truncated', error.message);
  }
}

/** Each part has the whole folder tree, and may continue the last project of the part before it. */
function joinParts(parts) {
  const projects = [];
  for (const project of parts.flatMap(part => part.project)) {
    const previous = projects[projects.length - 1];
    if (project.isContinuation && previous) {
      previous.diagram = previous.diagram.concat(project.diagram);
    } else {
      projects.push(project);
    }
  }
  return { folder: parts[0].folder, project: projects };
}

export function importArchive(bytes) {
  assertFileSize(bytes.length);
  const bytesByName = unzipParts(bytes);
  const names = Object.keys(bytesByName).sort();
  if (names.length === 0) {
    throw new ImportError(
      'exchange.errors.notXml',
      'archive has no .laneway entry',
    );
  }
  const parts = names.map(name =>
    parseRecords(
      parseXml(bytesByName[name], { objectTagNames: LANEWAY_OBJECT_NAMES }),
    ),
  );
  return importRecords(joinParts(parts));
}
